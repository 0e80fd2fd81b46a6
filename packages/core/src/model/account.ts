import { z } from 'zod';

import { isLocale } from '../wording/languages';
import { line, problem } from './fields';
import { personName } from './membership';

export const REMINDER_MINUTES = [30, 60, 120, 1440] as const;
export const DEFAULT_REMINDER_MINUTES = 120;

export const email = line(1, 254)
  .toLowerCase()
  .refine(address => z.regexes.email.test(address), problem('email'));

export const password = z.string().min(8).max(128);

const locale = line(2, 35)
  .overwrite(tag => tag.replaceAll('_', '-'))
  .refine(isLocale, problem('invalid'));

export const accountFields = z.object({
  displayName: personName,
  locale,
  reminderMinutes: z.literal(REMINDER_MINUTES),
  mailEnabled: z.boolean(),
});

export const userRow = accountFields.extend({
  id: z.string(),
  email: z.string(),
  emailConfirmed: z.boolean(),
  hasPassword: z.boolean(),
  createdAt: z.string(),
});
export type User = z.infer<typeof userRow>;

export const registration = z.object({
  email,
  password,
  displayName: personName,
  locale: locale.optional(),
});

export const credentials = z.object({ email, password: z.string().min(1).max(1024) });

export const tokenPair = z.object({ accessToken: z.string(), refreshToken: z.string() });
export type TokenPair = z.infer<typeof tokenPair>;

export const signIn = tokenPair.extend({ user: userRow });
export type SignIn = z.infer<typeof signIn>;
