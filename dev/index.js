import { createPhoneServices } from '@data/device/phoneServices';
import { registerApp } from '@ui/app/registerApp';
import Config from 'react-native-config';

import { localAdSlot } from './standIns/localAdSlot';
import { createLocalBilling } from './standIns/localBilling';
import { createPhonePush } from './standIns/phonePush';

const services = createPhoneServices(Config.DEV_API_URL || 'http://127.0.0.1:5173');

registerApp({
  ...services,
  billing: createLocalBilling(services.device),
  push: createPhonePush(),
  ads: localAdSlot,
});
