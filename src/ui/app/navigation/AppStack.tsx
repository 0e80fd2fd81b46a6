import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { MailSignInScreen } from '@ui/features/auth/screens/MailSignInScreen';
import { RedeemLinkScreen } from '@ui/features/auth/screens/RedeemLinkScreen';
import { SignInScreen } from '@ui/features/auth/screens/SignInScreen';
import { SignUpScreen } from '@ui/features/auth/screens/SignUpScreen';
import { ExpenseEditorScreen } from '@ui/features/expenses/screens/ExpenseEditorScreen';
import { ExpenseScreen } from '@ui/features/expenses/screens/ExpenseScreen';
import { FlyerStudioScreen } from '@ui/features/flyers/screens/FlyerStudioScreen';
import { ImportFixturesScreen } from '@ui/features/imports/screens/ImportFixturesScreen';
import { ImportRosterScreen } from '@ui/features/imports/screens/ImportRosterScreen';
import { MatchEditorScreen } from '@ui/features/matches/screens/MatchEditorScreen';
import { MatchScreen } from '@ui/features/matches/screens/MatchScreen';
import { PremiumScreen } from '@ui/features/premium/screens/PremiumScreen';
import { ReportsScreen } from '@ui/features/premium/screens/ReportsScreen';
import { CalendarFeedScreen } from '@ui/features/reminders/screens/CalendarFeedScreen';
import { HistoryScreen } from '@ui/features/results/screens/HistoryScreen';
import { RecordResultScreen } from '@ui/features/results/screens/RecordResultScreen';
import { InviteScreen } from '@ui/features/roster/screens/InviteScreen';
import { PlayerEditorScreen } from '@ui/features/roster/screens/PlayerEditorScreen';
import { PlayerScreen } from '@ui/features/roster/screens/PlayerScreen';
import { AccountNameScreen } from '@ui/features/settings/screens/AccountNameScreen';
import { AccountSettingsScreen } from '@ui/features/settings/screens/AccountSettingsScreen';
import { ConfirmEmailScreen } from '@ui/features/settings/screens/ConfirmEmailScreen';
import { DeleteAccountScreen } from '@ui/features/settings/screens/DeleteAccountScreen';
import { PasswordScreen } from '@ui/features/settings/screens/PasswordScreen';
import { CreateTeamScreen } from '@ui/features/teams/screens/CreateTeamScreen';
import { JoinTeamScreen } from '@ui/features/teams/screens/JoinTeamScreen';
import { TeamPickerScreen } from '@ui/features/teams/screens/TeamPickerScreen';
import { TeamSettingsScreen } from '@ui/features/teams/screens/TeamSettingsScreen';
import { useOpenTeamId } from '@ui/shared/hooks/useTeam';
import type { Routes } from '@ui/shared/navigation/routes';

import { OpenTeamTabs } from './OpenTeamTabs';

// Metro inlines imports, so with `getComponent` a screen's code first runs when it is opened.
const { Navigator, Group, Screen } = createNativeStackNavigator<Routes>();

const OPTIONS = { headerShown: false };

export function SignedOutStack() {
  return (
    <Navigator screenOptions={OPTIONS}>
      <Screen name="SignIn" getComponent={() => SignInScreen} />
      <Screen name="SignUp" getComponent={() => SignUpScreen} />
      <Screen name="MailSignIn" getComponent={() => MailSignInScreen} />
      <Screen name="RedeemLink" getComponent={() => RedeemLinkScreen} />
    </Navigator>
  );
}

export function SignedInStack() {
  const teamId = useOpenTeamId();
  return (
    <Navigator screenOptions={OPTIONS}>
      {/* Opening another team closes every screen of the one before. */}
      <Group navigationKey={teamId ?? 'none'}>
        {teamId ? (
          <>
            <Screen name="Tabs" component={OpenTeamTabs} />
            <Screen name="Match" getComponent={() => MatchScreen} />
            <Screen name="MatchEditor" getComponent={() => MatchEditorScreen} />
            <Screen name="RecordResult" getComponent={() => RecordResultScreen} />
            <Screen name="History" getComponent={() => HistoryScreen} />
            <Screen name="Player" getComponent={() => PlayerScreen} />
            <Screen name="PlayerEditor" getComponent={() => PlayerEditorScreen} />
            <Screen name="Invite" getComponent={() => InviteScreen} />
            <Screen name="TeamSettings" getComponent={() => TeamSettingsScreen} />
            <Screen name="Expense" getComponent={() => ExpenseScreen} />
            <Screen name="ExpenseEditor" getComponent={() => ExpenseEditorScreen} />
            <Screen name="FlyerStudio" getComponent={() => FlyerStudioScreen} />
            <Screen name="Premium" getComponent={() => PremiumScreen} />
            <Screen name="Reports" getComponent={() => ReportsScreen} />
            <Screen name="ImportFixtures" getComponent={() => ImportFixturesScreen} />
            <Screen name="ImportRoster" getComponent={() => ImportRosterScreen} />
          </>
        ) : null}
        <Screen name="TeamPicker" getComponent={() => TeamPickerScreen} />
        <Screen name="CreateTeam" getComponent={() => CreateTeamScreen} />
        <Screen name="JoinTeam" getComponent={() => JoinTeamScreen} />
        <Screen name="AccountSettings" getComponent={() => AccountSettingsScreen} />
        <Screen name="AccountName" getComponent={() => AccountNameScreen} />
        <Screen name="Password" getComponent={() => PasswordScreen} />
        <Screen name="ConfirmEmail" getComponent={() => ConfirmEmailScreen} />
        <Screen name="CalendarFeed" getComponent={() => CalendarFeedScreen} />
        <Screen name="DeleteAccount" getComponent={() => DeleteAccountScreen} />
        <Screen name="MailSignIn" getComponent={() => MailSignInScreen} />
        <Screen name="RedeemLink" getComponent={() => RedeemLinkScreen} />
      </Group>
    </Navigator>
  );
}
