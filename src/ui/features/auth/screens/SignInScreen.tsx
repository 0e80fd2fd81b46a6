import { Screen } from '@ui/shared/components/Screen';

export function SignInScreen() {
  return <Screen kind="first" title="SignIn" />;
}
