import type { Services } from '@domain/services';

export const pushStandIn: Pick<Services, 'push'> = {};
