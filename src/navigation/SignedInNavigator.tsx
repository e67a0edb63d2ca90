import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';

import { ConnectStepsScreen, DaysScreen, StepsHelpScreen } from '../features/activity';
import { AwaitingEventScreen } from '../features/home';
import { CelebrationScreen } from '../features/milestones';
import { AccountSettingsScreen, CreditsScreen, DeleteAccountScreen } from '../features/settings';
import {
  CaptainPickerScreen,
  JoinTeamScreen,
  TeamOptionsScreen,
  TeamSearchScreen,
} from '../features/teams';
import { useSessionStore } from '../shared/session';
import { MainTabs } from './MainTabs';
import type { SignedInRoutes } from './types';
import { useNavigationTheme } from './useNavigationTheme';
import { useSetupStage } from './useSetupStage';

const Stack = createNativeStackNavigator<SignedInRoutes>();

export function SignedInNavigator(): ReactNode {
  const theme = useNavigationTheme();
  const stage = useSetupStage();
  const hasTeam = useSessionStore('teams', (state) => state.team !== null);

  return (
    <NavigationContainer theme={theme}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {stage === 'connectSteps' && (
          <Stack.Screen name="ConnectSteps" component={ConnectStepsScreen} />
        )}
        {stage === 'awaitingEvent' && (
          <Stack.Screen name="AwaitingEvent" component={AwaitingEventScreen} />
        )}
        {stage === 'ready' && (
          <>
            <Stack.Screen name="Tabs" component={MainTabs} />
            <Stack.Screen name="Days" component={DaysScreen} />
            <Stack.Screen
              name="Celebration"
              component={CelebrationScreen}
              // On iOS, a modal presentation would close an open share sheet or in-app browser.
              options={{ animation: 'fade', gestureEnabled: false }}
            />
            <Stack.Screen name="JoinTeam" component={JoinTeamScreen} />
            {hasTeam ? (
              <>
                <Stack.Screen name="TeamOptions" component={TeamOptionsScreen} />
                <Stack.Screen name="CaptainPicker" component={CaptainPickerScreen} />
              </>
            ) : (
              <Stack.Screen name="TeamSearch" component={TeamSearchScreen} />
            )}
          </>
        )}
        <Stack.Group navigationKey={stage}>
          <Stack.Screen name="StepsHelp" component={StepsHelpScreen} />
          <Stack.Screen name="Settings" component={AccountSettingsScreen} />
          <Stack.Screen name="Credits" component={CreditsScreen} />
          <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
