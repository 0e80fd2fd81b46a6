import './fonts';

import { createHttpBackend } from '@data/api/httpBackend';
import type { Backend } from '@domain/backend';
import { registerApp } from '@ui/app/registerApp';
import { createRoot } from 'react-dom/client';
import { AppRegistry, type RootTag } from 'react-native';

import { browserDevice } from './device/browserDevice';
import { Phone } from './Phone';
import { premiumStandIns } from './premiumStandIns';
import { pushStandIn } from './pushStandIn';
import { readSwitch } from './switches';

const hasFake = import.meta.env.MODE === 'fake';
const { origin } = window.location;
const server = hasFake
  ? await (await import('./demoFake')).createDemoFake(origin)
  : createHttpBackend(origin);

const backend: Backend = {
  address: origin,
  send: request =>
    readSwitch('network') === 'online'
      ? server.send(request)
      : Promise.reject(new Error('Offline')),
};
const standIns = readSwitch('build') === 'debug' && { ...premiumStandIns, ...pushStandIn };

const element = (id: string) => document.getElementById(id) as HTMLElement;

AppRegistry.runApplication(registerApp({ backend, device: browserDevice, ...standIns }), {
  rootTag: element('app') as unknown as RootTag,
  initialProps: {},
});
createRoot(element('phone')).render(<Phone hasFake={hasFake} />);
