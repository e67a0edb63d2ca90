import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '../../../shared/components';
import { useSessionStore } from '../../../shared/session';
import { useTeamTabNavigation } from '../hooks/useTeamTabNavigation';

/** The next step for a user who cannot join a team. */
export function JoinAlternativeButton(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openTeamTab = useTeamTabNavigation();
  const hasTeam = useSessionStore('teams', (state) => state.team !== null);

  if (hasTeam) return <ActionButton label={t('joinTeam.openOwnTeam')} onPress={openTeamTab} />;
  return (
    <ActionButton
      label={t('joinTeam.findAnother')}
      onPress={() => navigation.dispatch(StackActions.popTo('TeamSearch'))}
    />
  );
}
