import { useNavigation, type NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

export type TabRoutes = {
  Home: undefined;
  Calendar: { date?: string } | undefined;
  Stats: { view?: 'performance' | 'expenses'; year?: number } | undefined;
  Team: undefined;
  Settings: undefined;
};

export type Routes = {
  SignIn: undefined;
  SignUp: { email?: string } | undefined;
  MailSignIn: { email?: string; isPasswordForgotten?: boolean };
  RedeemLink: { token: string };

  TeamPicker: undefined;
  CreateTeam: undefined;
  JoinTeam: { code?: string } | undefined;
  /** Settings, for a user with no team open. */
  AccountSettings: undefined;
  AccountName: undefined;
  Password: undefined;
  ConfirmEmail: undefined;
  CalendarFeed: undefined;
  DeleteAccount: undefined;

  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Match: { matchId: string };
  MatchEditor: { matchId?: string; date?: string } | undefined;
  RecordResult: { matchId: string };
  History: undefined;
  Player: { membershipId: string };
  PlayerEditor: { membershipId?: string } | undefined;
  Invite: undefined;
  TeamSettings: undefined;
  Expense: { expenseId: string };
  ExpenseEditor: { expenseId?: string; matchId?: string } | undefined;
  FlyerStudio: { matchId: string; type?: 'match' | 'players' | 'result' };
  Premium: undefined;
  Reports: { year: number };
  ImportFixtures: undefined;
  ImportRoster: undefined;
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

export const useNavigator = () => useNavigation<NativeStackNavigationProp<Routes>>();
