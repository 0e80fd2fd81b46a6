import type { Services } from '@domain/services';

import { localAdSlot } from '../standIns/localAdSlot';
import { createLocalBilling } from '../standIns/localBilling';
import { browserDevice } from './device/browserDevice';
import { readSwitch } from './switches';

export const premiumStandIns: Pick<Services, 'billing' | 'ads'> = {
  billing: createLocalBilling(browserDevice, () => readSwitch('billing')),
  ads: localAdSlot,
};
