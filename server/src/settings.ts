import path from 'node:path';
import { z } from 'zod';
import { StartupError } from './errors';

const httpUrlSchema = z.url({ protocol: /^https?$/ });

const environmentSchema = z.object({
  DATABASE_URL: z
    .string("Set it to PostgreSQL's address, such as postgres://user:password@localhost:5432/loadcall")
    .regex(/^postgres(ql)?:\/\//, 'Must start with postgres://'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  MEDIA_DIR: z.string().default('media'),
  PUBLIC_URL: httpUrlSchema.optional(),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }).optional(),
  MAIL_FROM: z.string().default('Loadcall <loadcall@localhost>'),
  FORECAST_URL: httpUrlSchema.optional(),
  TRUST_PROXY: z.coerce
    .number('Must be the number of proxies in front of the server')
    .int()
    .min(0)
    .default(0),
});

export interface Settings {
  databaseUrl: string;
  port: number;
  mediaDirectory: string;
  publicUrl: string | null;
  smtpUrl: string | null;
  mailFrom: string;
  forecastUrl: string | null;
  trustedProxyCount: number;
}

export function parseSettings(environment: NodeJS.ProcessEnv): Settings {
  const definedEntries = Object.entries(environment).filter(([, value]) => value !== '');
  const { data, error } = environmentSchema.safeParse(Object.fromEntries(definedEntries));
  if (error) throw new StartupError(`Invalid settings:\n${z.prettifyError(error)}`);
  return {
    databaseUrl: data.DATABASE_URL,
    port: data.PORT,
    mediaDirectory: path.resolve(data.MEDIA_DIR),
    publicUrl: data.PUBLIC_URL ? new URL(data.PUBLIC_URL).origin : null,
    smtpUrl: data.SMTP_URL ?? null,
    mailFrom: data.MAIL_FROM,
    forecastUrl: data.FORECAST_URL ?? null,
    trustedProxyCount: data.TRUST_PROXY,
  };
}
