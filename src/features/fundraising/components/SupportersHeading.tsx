import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MessagePanel, Notice, SectionTitle } from '../../../shared/components';
import { useLocaleFormats } from '../../../shared/i18n';
import { useSessionStore } from '../../../shared/session';

export function SupportersHeading({ count }: { count: number }): ReactNode {
  const { t } = useTranslation();
  const { formatCount } = useLocaleFormats();
  const malformedCount = useSessionStore('pledges', (state) => state.malformedCount);

  return (
    <>
      {malformedCount > 0 && (
        <Notice
          icon="alert-circle-outline"
          message={t('fundraising.malformed', { count: malformedCount })}
        />
      )}
      {count > 0 ? (
        <SectionTitle
          title={t('fundraising.supporters', { count, supporters: formatCount(count) })}
        />
      ) : (
        <MessagePanel
          icon="hand-heart-outline"
          title={t('fundraising.noSupporters')}
          message={t('fundraising.noSupportersMessage')}
        />
      )}
    </>
  );
}
