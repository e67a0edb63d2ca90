import { useNavigation } from '@react-navigation/native';

/** Returns a function that closes every pushed screen and selects the Team tab. */
export function useTeamTabNavigation(): () => void {
  const navigation = useNavigation();
  return () => navigation.navigate('Tabs', { screen: 'Team' }, { pop: true });
}
