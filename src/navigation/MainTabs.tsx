import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FundraisingScreen } from '../features/fundraising';
import { HomeScreen } from '../features/home';
import { JourneyMapScreen } from '../features/map';
import { TeamScreen } from '../features/teams';
import { Icon, type IconName } from '../shared/components';
import { radii, textVariants, useAppTheme } from '../shared/design';
import type { TabRoutes } from './types';
import { useCelebrationRouting } from './useCelebrationRouting';
import { useInvitationRouting } from './useInvitationRouting';
import { useNotificationRouting } from './useNotificationRouting';

const Tab = createBottomTabNavigator<TabRoutes>();
const TAB_BAR_HEIGHT = 58;

const iconsByTab: Record<keyof TabRoutes, { active: IconName; inactive: IconName }> = {
  Home: { active: 'home-variant', inactive: 'home-variant-outline' },
  Map: { active: 'map', inactive: 'map-outline' },
  Team: { active: 'account-group', inactive: 'account-group-outline' },
  Fundraising: { active: 'hand-heart', inactive: 'hand-heart-outline' },
};

function TabPill({ tab, isActive }: { tab: keyof TabRoutes; isActive: boolean }): ReactNode {
  const { colors } = useAppTheme();
  const { active, inactive } = iconsByTab[tab];
  return (
    <View style={[styles.pill, isActive && { backgroundColor: colors.primaryContainer }]}>
      <Icon name={isActive ? active : inactive} color={isActive ? 'primary' : 'secondaryText'} />
    </View>
  );
}

export function MainTabs(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();

  useCelebrationRouting();
  useNotificationRouting();
  useInvitationRouting();

  return (
    <Tab.Navigator
      screenOptions={({ route }) => ({
        headerShown: false,
        title: t(`tabs.${route.name}`),
        tabBarIcon: ({ focused }) => <TabPill tab={route.name} isActive={focused} />,
        tabBarIconStyle: styles.pill,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: styles.label,
        // The bar has a fixed height; iOS enlarges a tab's label on a long press instead.
        tabBarAllowFontScaling: false,
        tabBarInactiveTintColor: colors.secondaryText,
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom, paddingTop: 2 },
      })}
    >
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Map" component={JourneyMapScreen} />
      <Tab.Screen name="Team" component={TeamScreen} />
      <Tab.Screen name="Fundraising" component={FundraisingScreen} />
    </Tab.Navigator>
  );
}

const styles = StyleSheet.create({
  pill: {
    width: 56,
    height: 30,
    borderRadius: radii.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
  label: { ...textVariants.tab, fontWeight: 'normal', marginTop: 2 },
});
