import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar, Icon, ListRow } from '../../../shared/components';
import { useSession } from '../../../shared/session';
import { usePositionText } from '../../milestones';
import type { Member } from '../utils/members';
import { DistanceText } from './DistanceText';

interface MemberRowProps {
  member: Member;
  isCaptain?: boolean;
  onPress?: () => void;
}

export function MemberRow({ member, isCaptain = false, onPress }: MemberRowProps): ReactNode {
  const { t } = useTranslation();
  const { userId } = useSession().account;
  const position = usePositionText(member.totalMeters);

  return (
    <ListRow
      leading={<Avatar name={member.displayName} />}
      title={member.userId === userId ? t('teams.you') : member.displayName}
      description={isCaptain ? t('teams.captainDetail', { position }) : position}
      value={!onPress && <DistanceText meters={member.totalMeters} />}
      accessory={onPress && <Icon name="chevron-right" color="secondaryText" />}
      onPress={onPress}
    />
  );
}
