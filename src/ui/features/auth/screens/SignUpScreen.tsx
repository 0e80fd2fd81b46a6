import { Screen } from '@ui/shared/components/Screen';

export function SignUpScreen() {
  return <Screen kind="pushed" title="SignUp" />;
}
