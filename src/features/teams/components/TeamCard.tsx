import type { TeamStanding } from '@twende/core';
import type { ReactNode } from 'react';
import { Image, StyleSheet, useWindowDimensions } from 'react-native';

import { AppText, FigureRow, Panel } from '../../../shared/components';
import { artwork, radii } from '../../../shared/design';
import { useTeamFigures } from '../hooks/useTeamFigures';

const SCENE_HEIGHT_RATIO = 0.2;

interface TeamCardProps {
  standing: TeamStanding;
  hasScene?: boolean;
}

export function TeamCard({ standing, hasScene = false }: TeamCardProps): ReactNode {
  const { distance, members } = useTeamFigures(standing);
  const height = useWindowDimensions().height * SCENE_HEIGHT_RATIO;
  return (
    <Panel>
      {hasScene && <Image aria-hidden source={artwork.start} style={[styles.scene, { height }]} />}
      <AppText role="heading" variant="subheadline" align="center" maxFontSizeMultiplier={1.5}>
        {standing.name}
      </AppText>
      <FigureRow figures={[distance, members]} />
    </Panel>
  );
}

const styles = StyleSheet.create({ scene: { width: '100%', borderRadius: radii.inset } });
