import { Screen } from '@ui/shared/components/Screen';
import { Stack } from '@ui/shared/components/Stack';

import { AdBanner } from '../components/AdBanner';
import { AmountOwed } from '../components/AmountOwed';
import { InvitePrompt } from '../components/InvitePrompt';
import { LastResult } from '../components/LastResult';
import { MatchNews } from '../components/MatchNews';
import { NextMatch } from '../components/NextMatch';
import { ReminderReach } from '../components/ReminderReach';
import { ResultNeeded } from '../components/ResultNeeded';
import { TeamSwitcher } from '../components/TeamSwitcher';

export function HomeScreen() {
  return (
    <Stack grow>
      <Screen kind="tab" title={<TeamSwitcher />}>
        <MatchNews />
        <NextMatch />
        <InvitePrompt />
        <ResultNeeded />
        <LastResult />
        <AmountOwed />
        <ReminderReach />
      </Screen>
      <AdBanner />
    </Stack>
  );
}
