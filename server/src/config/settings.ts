import { z } from 'zod';

const LOOPBACK = /^(localhost|127(\.\d+){3}|\[::1\])$/;

const address = (protocol: RegExp, example: string) =>
  z.url({ protocol, error: `must look like ${example}`, abort: true });

const count = (max: number) =>
  z.coerce
    .number({ error: `must be a whole number up to ${max}` })
    .int()
    .min(0)
    .max(max);

const settings = z.object({
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must look like postgres://user:password@host/turnout'),
  PUBLIC_URL: address(/^https?$/, 'https://turnout.example')
    .refine(
      url => url.startsWith('https:') || LOOPBACK.test(new URL(url).hostname),
      'must be https, or http on loopback',
    )
    .overwrite(url => url.replace(/\/+$/, '')),
  SMTP_URL: address(/^smtps?$/, 'smtps://user:password@host'),
  MAIL_FROM: z.string().includes('@', { error: 'must hold a mail address' }),
  HOST: z.string().default('127.0.0.1'),
  PORT: count(65_535).default(3000),
  REQUESTS_PER_MINUTE: count(Number.MAX_SAFE_INTEGER).min(1).default(1200),
  TRUSTED_PROXIES: z.string().optional(),
  LOG_LEVEL: z
    .enum(['silent', 'error', 'warn', 'info'], 'must be silent, error, warn or info')
    .default('info'),
  APPLE_TEAM_ID: z.string().optional(),
  ANDROID_CERT_FINGERPRINTS: z.string().optional(),
  APP_STORE_URL: address(/^https$/, 'https://apps.apple.com/app/id123').optional(),
  PLAY_STORE_URL: address(
    /^https$/,
    'https://play.google.com/store/apps/details?id=app.turnout',
  ).optional(),
  OPERATOR_NAME: z.string().optional(),
  OPERATOR_EMAIL: z.email('must be a mail address').optional(),
});

export type Settings = z.infer<typeof settings>;
export type Environment = Record<string, string | undefined>;

/** Reads a group of settings, or throws one line that names each one that is missing or wrong. */
export function readEnvironment<Schema extends z.ZodType>(
  schema: Schema,
  environment: Environment,
): z.output<Schema> {
  const given = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const result = schema.safeParse(given);
  if (result.success) return result.data;
  const problems = result.error.issues.map(({ path, message }) => {
    const name = String(path[0]);
    return `${name} ${name in given ? message : 'is not set'}`;
  });
  throw new Error(problems.join('; '));
}

export function readSettings(environment: Environment): Settings {
  return readEnvironment(settings, environment);
}
