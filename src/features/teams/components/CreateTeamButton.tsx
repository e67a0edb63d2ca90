import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '../../../shared/components';
import { useOnlineGuard } from '../hooks/useOnlineGuard';

export function CreateTeamButton({ onPress }: { onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  const runIfOnline = useOnlineGuard();
  return (
    <ActionButton
      variant="tonal"
      icon="plus"
      label={t('teamName.createTitle')}
      onPress={() => runIfOnline(onPress)}
    />
  );
}
