import type { Services } from '@domain/services';
import { AppRegistry } from 'react-native';

import { name } from '../../../app.json';
import { App } from './App';

/** What every entry point ends with. */
export function registerApp(services: Services): string {
  return AppRegistry.registerComponent(name, () => () => <App services={services} />);
}
