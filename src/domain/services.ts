import type { AdSlot } from './adSlot';
import type { Backend } from './backend';
import type { Billing } from './billing';
import type { Device } from './device';
import type { PushGateway } from './pushGateway';

/** All that the app takes from outside. An entry point hands it in. */
export type Services = {
  backend: Backend;
  device: Device;
  billing?: Billing;
  push?: PushGateway;
  ads?: AdSlot;
};
