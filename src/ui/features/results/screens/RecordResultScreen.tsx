import { Screen } from '@ui/shared/components/Screen';

export function RecordResultScreen() {
  return <Screen kind="pushed" title="RecordResult" />;
}
