import { configuredServerAddress } from '@data/config/serverAddress';
import { createPhoneServices } from '@data/device/phoneServices';
import { registerApp } from '@ui/app/registerApp';

// A publisher adds its own `billing`, `push` and `ads` here.
registerApp({ ...createPhoneServices(configuredServerAddress()) });
