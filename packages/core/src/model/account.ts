import { z } from 'zod';

import { DAY, MINUTE } from '../time/instants';
import { isLocale } from '../wording/languages';
import { id, line, problem } from './fields';
import { personName } from './membership';

export const REMINDER_MINUTES = [30, 60, 120, 1440] as const;
export const DEFAULT_REMINDER_MINUTES = 120;

/** The name of an account that a sign-in mail made, until the app has asked for the real one. */
export const UNNAMED = 'New player';

/** How long a mailed code works, by what it is for. */
export const CODE_LIFE = { signIn: 10 * MINUTE, deleteAccount: 10 * MINUTE, confirmEmail: DAY };
export type CodePurpose = keyof typeof CODE_LIFE;

export const email = line(1, 254)
  .toLowerCase()
  .refine(address => z.regexes.email.test(address), problem('email'));

const password = z.string().min(8).max(128);

const locale = line(2, 35)
  .overwrite(tag => tag.replaceAll('_', '-'))
  .refine(isLocale, problem('invalid'));

export const accountFields = z.object({
  displayName: personName,
  locale,
  reminderMinutes: z.literal(REMINDER_MINUTES),
  mailEnabled: z.boolean(),
});

export const nameEntry = accountFields.pick({ displayName: true });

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

const typedPassword = z.string().min(1).max(1024);

export const credentials = z.object({ email, password: typedPassword });

export const passwordChange = z.object({
  currentPassword: typedPassword
    .optional()
    .describe('Needed unless the account has none, or has just signed in by mail'),
  password,
});

export const mailRequest = z.object({ email, locale: locale.optional() });

export const codeEntry = z.object({
  code: z
    .string()
    .overwrite(typed => typed.replace(/[\s-]/g, ''))
    .refine(digits => /^\d{6}$/.test(digits), problem('mailedCode')),
});

export const codeProof = codeEntry.extend({ email });

export const mailProof = codeProof
  .extend({ token: z.string().min(1).max(200) })
  .partial()
  .describe('Either the token of the link, or the address with its code');
export type MailProof = z.infer<typeof mailProof>;

export const pushToken = z.object({
  token: z.string().regex(/^[!-~]{1,2000}$/),
  platform: line(1, 20),
});

export const accountDeletion = z.object({
  successors: z
    .record(id, id)
    .default({})
    .describe('By team id, the membership that takes over where the user is the last manager'),
});
export type Successors = z.infer<typeof accountDeletion>['successors'];

export const tokenPair = z.object({ accessToken: z.string(), refreshToken: z.string() });
export type TokenPair = z.infer<typeof tokenPair>;

export const signIn = tokenPair.extend({ user: userRow });
export type SignIn = z.infer<typeof signIn>;

export const mailSignIn = signIn.extend({
  passwordEnded: z.boolean().describe('A password from before the address was proved has ended'),
});
export type MailSignIn = z.infer<typeof mailSignIn>;
