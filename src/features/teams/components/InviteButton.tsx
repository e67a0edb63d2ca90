import { buildInvitationUrl, isTeamFull, type TeamStanding } from '@twende/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton, Notice } from '../../../shared/components';
import { useAction } from '../../../shared/hooks';
import { useDeviceServices } from '../../../shared/services';

export function InviteButton({ standing }: { standing: TeamStanding }): ReactNode {
  const { t } = useTranslation();
  const { sharing, settings } = useDeviceServices();
  const url = buildInvitationUrl(settings.websiteUrl, standing.teamId);
  const invitation = useAction(
    () => sharing.shareText(`${t('teams.inviteMessage', { name: standing.name })} ${url}`),
    { requiresNetwork: true },
  );

  if (isTeamFull(standing)) {
    return <Notice icon="account-group" tone="positive" message={t('teams.ownTeamFull')} />;
  }
  return (
    <ActionButton
      variant="tonal"
      icon="account-plus-outline"
      label={t('teams.invite')}
      onPress={invitation.run}
    />
  );
}
