import { seedDemo } from '../demo/seedDemo';
import { createFakeBackend } from '../fake/fakeBackend';
import { withFaults } from '../fake/withFaults';
import { readSwitch } from './switches';

export async function createDemoFake(address: string) {
  const fake = createFakeBackend({ address });
  await seedDemo(fake);
  return withFaults(fake, () => ({
    latencyMs: Number(readSwitch('fakeLatencyMs')),
    failure: readSwitch('fakeFailure'),
  }));
}
