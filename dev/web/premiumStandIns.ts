import type { Services } from '@domain/services';

export const premiumStandIns: Pick<Services, 'billing' | 'ads'> = {};
