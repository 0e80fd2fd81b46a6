import { Screen } from '@ui/shared/components/Screen';

export function MailSignInScreen() {
  return <Screen kind="pushed" title="MailSignIn" />;
}
