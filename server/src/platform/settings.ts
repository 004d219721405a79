import {timeZoneSchema} from '@seamlane/contract';
import {pickBy} from 'es-toolkit';
import * as z from 'zod';

const httpUrlSchema = z.url({protocol: /^https?$/});

const settingsSchema = z.object({
  DATABASE_URL: z.url({protocol: /^postgres(ql)?$/}),
  DATABASE_POOL_SIZE: z.coerce.number().int().min(4).default(10),
  PORT: z.coerce.number().int().min(0).max(65535).default(3000),
  PUBLIC_URL: httpUrlSchema.transform(url => new URL(url).origin),
  TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
  OFFICE_TIME_ZONE: timeZoneSchema.default('UTC'),
  SMTP_URL: z.url({protocol: /^smtps?$/}),
  MAIL_FROM: z.email(),
  STORAGE_DIRECTORY: z.string(),
  VISION_MODEL_URL: httpUrlSchema.optional(),
  VISION_MODEL_NAME: z.string().optional(),
  VISION_MODEL_API_KEY: z.string().optional(),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
});

export type Settings = z.infer<typeof settingsSchema>;

/** Validates environment variables. An empty variable counts as unset. */
export function parseSettings(environment: NodeJS.ProcessEnv): Settings {
  const result = settingsSchema.safeParse(pickBy(environment, value => value !== ''));
  if (!result.success) {
    throw new Error(`Invalid settings:\n${z.prettifyError(result.error)}`);
  }
  return result.data;
}
