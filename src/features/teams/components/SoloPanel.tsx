import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton, MessagePanel } from '../../../shared/components';
import { useOnlineGuard } from '../hooks/useOnlineGuard';
import { CreateTeamButton } from './CreateTeamButton';

export function SoloPanel({ onCreate }: { onCreate: () => void }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const runIfOnline = useOnlineGuard();

  return (
    <MessagePanel
      icon="account-group-outline"
      title={t('teams.soloPanelTitle')}
      message={t('teams.soloPanelMessage')}
    >
      <ActionButton
        icon="magnify"
        label={t('teamSearch.title')}
        onPress={() => runIfOnline(() => navigation.navigate('TeamSearch'))}
      />
      <CreateTeamButton onPress={onCreate} />
    </MessagePanel>
  );
}
