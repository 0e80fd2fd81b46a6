import { Screen } from '@ui/shared/components/Screen';

export function RedeemLinkScreen() {
  return <Screen kind="pushed" title="RedeemLink" />;
}
