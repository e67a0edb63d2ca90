import type { NavigatorScreenParams } from '@react-navigation/native';

export type TabRoutes = {
  Home: undefined;
  /** `milestoneId` opens that milestone's sheet. */
  Map: { milestoneId?: string } | undefined;
  Team: undefined;
  Fundraising: undefined;
};

export type SignedOutRoutes = {
  Welcome: undefined;
  SignIn: undefined;
};

export type SignedInRoutes = {
  ConnectSteps: undefined;
  AwaitingEvent: undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Days: undefined;
  Celebration: { milestoneIds: string[] };
  TeamSearch: undefined;
  JoinTeam: { teamId: string; isInvitation: boolean };
  TeamOptions: undefined;
  CaptainPicker: { isLeaving: boolean };
  StepsHelp: undefined;
  Settings: undefined;
  Credits: undefined;
  DeleteAccount: undefined;
};

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation reads this namespace.
  namespace ReactNavigation {
    interface RootParamList extends SignedOutRoutes, SignedInRoutes {}
  }
}
