import type { StaticScreenProps } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText, Notice, StackScreen } from '../../../shared/components';
import { CaptainTransferDialog } from '../components/CaptainTransferDialog';
import { MemberRow } from '../components/MemberRow';
import { RowList } from '../components/RowList';
import { useTeammates } from '../hooks/useTeammates';
import type { Member } from '../utils/members';

export function CaptainPickerScreen({
  route,
}: StaticScreenProps<{ isLeaving: boolean }>): ReactNode {
  const { isLeaving } = route.params;
  const { t } = useTranslation();
  const teammates = useTeammates();
  const [newCaptain, setNewCaptain] = useState<Member | null>(null);
  const hasTeammates = teammates.length > 0;

  return (
    <StackScreen title={t('captainPicker.title')}>
      <RowList
        header={
          isLeaving && hasTeammates ? (
            <Notice
              icon="account-star-outline"
              title={t('errors.captainMustTransfer')}
              message={t('captainPicker.leaveIntro')}
            />
          ) : (
            <AppText color="secondaryText">
              {hasTeammates ? t('captainPicker.stayIntro') : t('captainPicker.noTeammates')}
            </AppText>
          )
        }
        rows={teammates}
        keyExtractor={(member) => member.userId}
        renderRow={(member) => <MemberRow member={member} onPress={() => setNewCaptain(member)} />}
      />
      {newCaptain && (
        <CaptainTransferDialog
          newCaptain={newCaptain}
          isLeaving={isLeaving}
          onClose={() => setNewCaptain(null)}
        />
      )}
    </StackScreen>
  );
}
