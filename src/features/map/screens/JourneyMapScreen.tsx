import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDeviceServices } from '../../../shared/services';
import { useRequiredContext } from '../../../shared/utils/useRequiredContext';
import { useTeammates } from '../../teams';
import { JourneyMap } from '../components/JourneyMap';
import { MapButtons } from '../components/MapButtons';
import { MapFailure } from '../components/MapFailure';
import { MapFooter } from '../components/MapFooter';
import { MapSheet } from '../components/MapSheet';
import { SheetBody } from '../components/SheetBody';
import { useJourneyCamera } from '../hooks/useJourneyCamera';
import { useMapSheet } from '../hooks/useMapSheet';
import { MapViewContext } from '../MapViewContext';

export function JourneyMapScreen(): ReactNode {
  const { logger } = useDeviceServices();
  const MapView = useRequiredContext(MapViewContext, 'MapViewContext');
  const teammates = useTeammates();
  const [sheet, setSheet] = useMapSheet();
  const [hasFailed, setHasFailed] = useState(false);
  const [footerHeight, setFooterHeight] = useState(0);
  const [sheetHeight, setSheetHeight] = useState(0);
  const pinId = sheet?.kind === 'pin' ? sheet.pinId : undefined;
  const { camera, showWalker, showRoute } = useJourneyCamera(
    pinId,
    pinId ? sheetHeight : footerHeight,
  );

  function handleMapError(error: unknown): void {
    logger.logError('Map failed to load', error);
    setHasFailed(true);
  }

  function showList(): void {
    setSheet({ kind: 'list' });
  }

  return (
    <View style={styles.screen}>
      <View aria-hidden={sheet !== null} collapsable={false} style={styles.screen}>
        {hasFailed ? (
          <MapFailure onRetry={() => setHasFailed(false)} onShowList={showList} />
        ) : (
          <>
            <JourneyMap
              MapView={MapView}
              camera={camera}
              teammates={teammates}
              onOpenSheet={setSheet}
              onError={handleMapError}
            />
            {!sheet && (
              <MapButtons onShowWalker={showWalker} onShowRoute={showRoute} onShowList={showList} />
            )}
            <MapFooter onHeightChange={setFooterHeight} />
          </>
        )}
      </View>
      {sheet && (
        // The key gives new content a new sheet, scrolled to its top.
        <MapSheet
          key={pinId ?? sheet.kind}
          onHeightChange={setSheetHeight}
          onClose={() => setSheet(null)}
        >
          <SheetBody content={sheet} teammates={teammates} onOpenSheet={setSheet} />
        </MapSheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
