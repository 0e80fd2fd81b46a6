import type { Billing, Receipt } from '@domain/billing';
import type { Device } from '@domain/device';
import { DAY } from '@turnout/core/time/instants';
import { formatsFor } from '@turnout/core/wording/formats';

import { localReceipt, readLocalReceipt } from './localReceipt';

type Outcome = 'succeeds' | 'isCancelled' | 'fails';

const KEY = 'localBilling/receipt';

/** A store that takes no money. Like a real one, it sells a customer one subscription and remembers it. */
export function createLocalBilling(
  device: Device,
  outcome: () => Outcome = () => 'succeeds',
): Billing {
  const inDays = (days: number) => new Date(device.systemTime() + days * DAY).toISOString();

  async function restore(): Promise<Receipt | null> {
    if (outcome() === 'fails') throw new Error('The local store is set to fail.');
    return JSON.parse((await device.storage.getItem(KEY)) ?? 'null');
  }

  return {
    restore,

    async getProduct() {
      const { locales, timeZone, currency } = device.region();
      const { money } = formatsFor({ locale: locales[0] ?? 'en', timeZone });
      return { price: money('19.99', currency), period: 'year' };
    },

    async purchase(buyerId) {
      const kept = await restore();
      if (outcome() === 'isCancelled') return null;
      const earlier = kept && readLocalReceipt(kept.receipt);
      if (earlier?.buyerId === buyerId && earlier.paidUntil > inDays(0)) return kept;

      const receipt = localReceipt({ purchaseId: device.newId(), buyerId, paidUntil: inDays(365) });
      await device.storage.setItem(KEY, JSON.stringify(receipt));
      return receipt;
    },
  };
}
