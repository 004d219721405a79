import {timeZoneSchema} from '@seamlane/contract';
import {pickBy} from 'es-toolkit';
import * as z from 'zod';

const httpUrlSchema = z.url({protocol: /^https?$/});

const publicUrlSchema = httpUrlSchema
  .transform(url => new URL(url))
  .refine(url => url.href === `${url.origin}/`, 'must be an origin without a path')
  .refine(
    url => url.protocol === 'https:' || ['localhost', '127.0.0.1'].includes(url.hostname),
    'must use https, except on localhost',
  )
  .transform(url => url.origin);

const settingsSchema = z
  .object({
    DATABASE_URL: z.url({protocol: /^postgres(ql)?$/}),
    DATABASE_POOL_SIZE: z.coerce.number().int().min(4).default(10),
    LISTEN_HOST: z.string().optional(),
    PORT: z.coerce.number().int().min(0).max(65535).default(3000),
    PUBLIC_URL: publicUrlSchema,
    TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
    PROCESS_ROLE: z.enum(['all', 'api', 'worker']).default('all'),
    OFFICE_TIME_ZONE: timeZoneSchema.default('UTC'),
    SMTP_URL: z.url({protocol: /^smtps?$/}),
    MAIL_FROM: z.email(),
    STORAGE_DIRECTORY: z.string().optional(),
    S3_BUCKET: z.string().optional(),
    S3_ENDPOINT: httpUrlSchema.optional(),
    S3_REGION: z.string().default('us-east-1'),
    S3_PATH_STYLE: z.stringbool().default(true),
    S3_ACCESS_KEY_ID: z.string().default(''),
    S3_SECRET_ACCESS_KEY: z.string().default(''),
    VISION_MODEL_URL: httpUrlSchema.optional(),
    VISION_MODEL_NAME: z.string().optional(),
    VISION_MODEL_API_KEY: z.string().optional(),
    SENTRY_DSN: httpUrlSchema.optional(),
    LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  })
  .refine(settings => !settings.STORAGE_DIRECTORY !== !settings.S3_BUCKET, {
    path: ['STORAGE_DIRECTORY'],
    error: 'set exactly one of STORAGE_DIRECTORY and S3_BUCKET',
  })
  .refine(
    settings =>
      !settings.S3_BUCKET ||
      (settings.S3_ENDPOINT && settings.S3_ACCESS_KEY_ID && settings.S3_SECRET_ACCESS_KEY),
    {path: ['S3_BUCKET'], error: 'needs S3_ENDPOINT, S3_ACCESS_KEY_ID and S3_SECRET_ACCESS_KEY'},
  )
  .refine(settings => !settings.VISION_MODEL_URL || settings.VISION_MODEL_NAME, {
    path: ['VISION_MODEL_URL'],
    error: 'needs VISION_MODEL_NAME',
  });

export type Settings = z.infer<typeof settingsSchema>;

/** Validates environment variables. An empty variable counts as unset. */
export function parseSettings(environment: NodeJS.ProcessEnv): Settings {
  const result = settingsSchema.safeParse(
    pickBy(environment, value => value !== ''),
    {error: issue => (issue.input === undefined ? 'is not set' : undefined)},
  );
  if (!result.success) {
    const lines = result.error.issues.map(issue => `  ${issue.path.join()}: ${issue.message}`);
    throw new Error(`Invalid settings:\n${lines.join('\n')}`);
  }
  return result.data;
}
