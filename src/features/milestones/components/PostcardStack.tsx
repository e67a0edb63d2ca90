import { type ReactNode, useState } from 'react';
import { type LayoutChangeEvent, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { spacing } from '../../../shared/design';
import { useEntranceProgress } from '../hooks/useEntranceProgress';
import type { JourneyMilestone } from '../utils/journey';
import { Confetti } from './Confetti';
import { Postcard, POSTCARD_SIZE } from './Postcard';

const ENTRANCE_DURATION_MS = 600;
const MIN_SCALE = 0.42;
const FRONT_TILT = '-3deg';
const BACK_TILTS = ['2deg', '-6deg', '5deg'];
/** The postcard, with room for its tilted corners. */
const STACK_SIZE = {
  width: POSTCARD_SIZE.width + spacing.section,
  height: POSTCARD_SIZE.height + 2 * spacing.section,
};

interface PostcardStackProps {
  milestones: JourneyMilestone[];
  front: JourneyMilestone;
}

/** Shows the postcards in confetti, scaled to the space that the screen's text leaves. */
export function PostcardStack({ milestones, front }: PostcardStackProps): ReactNode {
  const [scale, setScale] = useState(1);
  const progress = useEntranceProgress(ENTRANCE_DURATION_MS);
  const entranceStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ scale: 0.7 + 0.3 * progress.get() }],
  }));
  const backMilestones = milestones.filter(({ id }) => id !== front.id);

  function updateScale({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    setScale(Math.min(layout.width / STACK_SIZE.width, layout.height / STACK_SIZE.height));
  }

  return (
    <View onLayout={updateScale} style={styles.frame}>
      <View style={[styles.layer, { transform: [{ scale }] }]}>
        <Confetti />
        <Animated.View style={[styles.layer, entranceStyle]}>
          {BACK_TILTS.map((rotate, index) => (
            <View key={rotate} aria-hidden style={[styles.layer, { transform: [{ rotate }] }]}>
              {backMilestones[index] && <Postcard milestone={backMilestones[index]} />}
            </View>
          ))}
          <View style={styles.front}>
            <Postcard milestone={front} />
          </View>
        </Animated.View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexGrow: 1,
    minHeight: STACK_SIZE.height * MIN_SCALE,
    maxHeight: STACK_SIZE.height + spacing.page,
    alignItems: 'center',
    justifyContent: 'center',
  },
  layer: { ...POSTCARD_SIZE, position: 'absolute', alignItems: 'center', justifyContent: 'center' },
  front: { transform: [{ rotate: FRONT_TILT }] },
});
