import { z } from 'zod';

import { SECOND } from '@pennyfrost/domain/time';

const required = (hint: string) => ({ error: `set it to ${hint}` });

const list = z
  .string()
  .default('')
  .transform((text) => text.split(/[\s,]+/).filter(Boolean));

const serverOptions = z
  .object({
    TOKEN_SECRET: z.string(required('a random secret')).min(32, 'use at least 32 characters'),
    PUBLIC_URL: z.url({ protocol: /^https?$/, ...required('the address that people will use') }),
    CORS_ORIGINS: list,
    TRUSTED_PROXIES: list,
    APPLE_APP_IDS: list,
    ANDROID_PACKAGE: z.string().optional(),
    ANDROID_CERT_FINGERPRINTS: list,
    READING_RETENTION_MONTHS: z.coerce.number().int().min(2).optional(),
    BACKLOG_GRACE_SECONDS: z.coerce.number().int().min(0).max(60).default(3),
  })
  .transform((settings) => ({
    tokenSecret: settings.TOKEN_SECRET,
    publicUrl: new URL(settings.PUBLIC_URL).origin,
    corsOrigins: settings.CORS_ORIGINS,
    trustedProxies: settings.TRUSTED_PROXIES,
    appleAppIds: settings.APPLE_APP_IDS,
    androidPackage: settings.ANDROID_PACKAGE,
    androidCertFingerprints: settings.ANDROID_CERT_FINGERPRINTS,
    readingRetentionMonths: settings.READING_RETENTION_MONTHS,
    backlogGraceMs: settings.BACKLOG_GRACE_SECONDS * SECOND,
  }));

const connections = z.object({
  DATABASE_URL: z.url({
    protocol: /^postgres(ql)?$/,
    ...required('postgres://user:password@host:5432/database'),
  }),
  SMTP_URL: z.url({ protocol: /^smtps?$/, ...required('smtps://user:password@host:465') }),
  MAIL_FROM: z.string(required('the address that mail is sent from')),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  PUSH_SENDER: z.string().optional(),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error']).default('info'),
});

export type ServerOptions = z.output<typeof serverOptions>;
type Environment = Record<string, string | undefined>;

export class SettingsError extends Error {}

function read<Settings>(schema: z.ZodType<Settings>, environment: Environment): Settings {
  const given = Object.entries(environment).map(([name, text]) => [
    name,
    text?.trim() || undefined,
  ]);
  const result = schema.safeParse(Object.fromEntries(given));
  if (result.success) return result.data;
  const faults = result.error.issues.map(({ path, message }) => `  ${path.join('.')}: ${message}`);
  throw new SettingsError(['Pennyfrost cannot start with these settings:', ...faults].join('\n'));
}

export const readServerOptions = (environment: Environment) => read(serverOptions, environment);

export const readSettings = (environment: Environment) =>
  read(z.intersection(connections, serverOptions), environment);
