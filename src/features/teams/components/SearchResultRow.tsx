import { useNavigation } from '@react-navigation/native';
import { isTeamFull, type TeamStanding } from '@twende/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar, Badge, Icon, ListRow } from '../../../shared/components';
import { useLocaleFormats } from '../../../shared/i18n';

export function SearchResultRow({ standing }: { standing: TeamStanding }): ReactNode {
  const { t } = useTranslation();
  const { formatKm } = useLocaleFormats();
  const navigation = useNavigation();
  const { teamId, name, memberCount, combinedMeters } = standing;

  return (
    <ListRow
      leading={<Avatar name={name} />}
      title={name}
      description={t('teamSearch.resultDetail', {
        members: t('teams.memberCount', { count: memberCount }),
        km: formatKm(combinedMeters),
      })}
      value={isTeamFull(standing) && <Badge tone="notice" label={t('teamSearch.full')} />}
      accessory={<Icon name="chevron-right" color="secondaryText" />}
      onPress={() => navigation.navigate('JoinTeam', { teamId, isInvitation: false })}
    />
  );
}
