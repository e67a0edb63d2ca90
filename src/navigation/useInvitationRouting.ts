import { useNavigation } from '@react-navigation/native';
import { createContext, useEffect } from 'react';
import { useStore } from 'zustand';

import type { InvitationStore } from '../features/teams';
import { useRequiredContext } from '../shared/utils/useRequiredContext';

export const InvitationContext = createContext<InvitationStore | null>(null);

/** Opens the pending invitation. It runs in the tabs, so signing in and connecting come first. */
export function useInvitationRouting(): void {
  const navigation = useNavigation();
  const { teamId, clearInvitation } = useStore(
    useRequiredContext(InvitationContext, 'InvitationContext'),
  );

  useEffect(() => {
    if (teamId === null) return;
    navigation.navigate('JoinTeam', { teamId, isInvitation: true });
    clearInvitation();
  }, [teamId, navigation, clearInvitation]);
}
