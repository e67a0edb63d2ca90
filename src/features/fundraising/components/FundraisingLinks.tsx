import { convertKmToMeters } from '@twende/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ActionButton, WrapRow } from '../../../shared/components';
import { spacing } from '../../../shared/design';
import { useAction } from '../../../shared/hooks';
import { useLocaleFormats } from '../../../shared/i18n';
import { useDeviceServices } from '../../../shared/services';
import { useSession } from '../../../shared/session';
import { useEvent } from '../../event';
import { useFundraisingUrl } from '../hooks/useFundraisingUrl';

export function FundraisingLinks(): ReactNode {
  const { t } = useTranslation();
  const { formatKm } = useLocaleFormats();
  const { sharing, browser } = useDeviceServices();
  const { runSync } = useSession();
  const url = useFundraisingUrl();
  const km = formatKm(convertKmToMeters(useEvent().lengthKm));

  const linkShare = useAction(() => sharing.shareText(t('fundraising.shareMessage', { km, url })), {
    requiresNetwork: true,
  });
  const websiteVisit = useAction(
    async () => {
      await browser.openPage(url);
      // Closing the browser raises no foreground event on iOS.
      void runSync();
    },
    { requiresNetwork: true },
  );

  return (
    <WrapRow style={styles.row}>
      <ActionButton
        icon="share-variant"
        label={t('fundraising.shareLink')}
        onPress={linkShare.run}
        style={styles.button}
      />
      <ActionButton
        variant="tonal"
        label={t('fundraising.viewOnWebsite')}
        onPress={websiteVisit.run}
        style={styles.button}
      />
    </WrapRow>
  );
}

const styles = StyleSheet.create({
  row: { rowGap: spacing.medium },
  button: { flexGrow: 1, minWidth: '45%' },
});
