import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import { darkColors } from '../../../shared/design';
import { useEntranceProgress } from '../hooks/useEntranceProgress';
import { POSTCARD_SIZE } from './Postcard';

const DURATION_MS = 1_800;
const SPIN_DEGREES = 540;
const ARC_HEIGHT = 90;
const COLORS = (['accent', 'primary', 'route', 'onInfo', 'onBrand'] as const).map(
  (name) => darkColors[name],
);
/** Where the pieces come to rest, relative to the postcard's centre. It ends above the title. */
const AREA = { left: -260, top: -235, width: 520, height: 405 };
const POINT_COUNT = 96;
/** The increments of the R2 sequence, which scatters points evenly without a visible grid. */
const SEQUENCE_STEP = { x: 0.754_877_7, y: 0.569_840_3 };

const PIECES = Array.from({ length: POINT_COUNT }, (_, index) => ({
  x: AREA.left + ((index * SEQUENCE_STEP.x) % 1) * AREA.width,
  y: AREA.top + ((index * SEQUENCE_STEP.y) % 1) * AREA.height,
  degrees: (index * 47) % 180,
  width: 7 + (index % 3) * 3,
  color: COLORS[index % COLORS.length],
})).filter(
  ({ x, y }) => Math.abs(x) > POSTCARD_SIZE.width / 2 || Math.abs(y) > POSTCARD_SIZE.height / 2,
);

interface ConfettiPieceProps {
  piece: (typeof PIECES)[number];
  progress: SharedValue<number>;
}

function ConfettiPiece({ piece, progress }: ConfettiPieceProps): ReactNode {
  const { x, y, degrees, width, color } = piece;
  const motionStyle = useAnimatedStyle(() => {
    const fraction = progress.get();
    return {
      opacity: fraction,
      transform: [
        { translateX: x * fraction },
        { translateY: y * fraction - ARC_HEIGHT * Math.sin(Math.PI * fraction) },
        { rotate: `${degrees + SPIN_DEGREES * fraction}deg` },
      ],
    };
  });

  return <Animated.View style={[styles.piece, { width, backgroundColor: color }, motionStyle]} />;
}

/** Bursts from behind the postcard and settles around it. The parent must centre its children. */
export function Confetti(): ReactNode {
  const progress = useEntranceProgress(DURATION_MS);
  return PIECES.map((piece, index) => (
    <ConfettiPiece key={index} piece={piece} progress={progress} />
  ));
}

const styles = StyleSheet.create({ piece: { position: 'absolute', height: 7, borderRadius: 2 } });
