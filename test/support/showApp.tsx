import { startRuntime } from '@data/session/runtime';
import { render } from '@testing-library/react-native';
import { App } from '@ui/app/App';
import { TextInput } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { withFaults, type Faults } from '../../dev/fake/withFaults';
import { createMemoryDevice } from './memoryDevice';

export const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };

const DateTimeInput = ({ label, value, onChange }) => (
  <TextInput aria-label={label} value={value} onChangeText={onChange} />
);

/**
 * Renders the whole app under Jest, signed in as `person` and with `team` open and cached, if given.
 * Set `faults.failure` on the result to take the network away.
 */
export async function showApp(
  backend,
  { person, team, device: overrides, faults = {} as Faults, ...standIns } = {},
) {
  const device = createMemoryDevice({ DateTimeInput, ...overrides });
  if (person) {
    const earlier = await startRuntime({ backend, device });
    await earlier.signIn(person);
    if (team) await earlier.currentSession().openTeam(team.id);
    await earlier.currentSession().close();
  }
  const services = { backend: withFaults(backend, () => faults), device, ...standIns };
  // The app runs on real timers and syncs by itself, so it also renders between a test's steps.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  render(
    <SafeAreaInsetsContext value={NO_INSETS}>
      <App services={services} />
    </SafeAreaInsetsContext>,
  );
  return { device, faults };
}
