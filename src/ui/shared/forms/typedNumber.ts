import { z } from 'zod';

/** A number in a text field, to pipe into its own schema. Left blank, it is null. */
export const typedNumber = z
  .string()
  .trim()
  .transform(typed => (typed === '' ? null : Number(typed)));
