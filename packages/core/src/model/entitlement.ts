import { z } from 'zod';

import { line } from './fields';

const source = z.enum(['apple', 'google']);
export type StoreName = z.infer<typeof source>;

export const claimBody = z.object({
  source,
  receipt: line(1, 20_000).describe("Apple's signed transaction, or Google's purchase token"),
  move: z.boolean().optional().describe('Take the subscription from the team that it serves'),
});
export type ClaimBody = z.infer<typeof claimBody>;

export const entitlementRow = z.object({
  userId: z.string().nullable(),
  teamId: z.string(),
  productId: z.string(),
  expiresAt: z.string(),
  source,
});
export type Entitlement = z.infer<typeof entitlementRow>;
