import { z } from 'zod';
import { StartupError } from './errors';

const listSetting = z
  .string()
  .transform((text) =>
    text
      .split(',')
      .map((item) => item.trim())
      .filter((item) => item !== ''),
  )
  .default([]);

// Each description completes the sentence "Set NAME to ...".
export const settingsSchema = z.object({
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//)
    .describe('a PostgreSQL URL, such as postgres://user:password@localhost:5432/marram'),
  PORT: z.coerce.number().int().min(0).max(65_535).describe('a TCP port, such as 4000'),
  PUBLIC_URL: z
    .url({ protocol: /^https?$/ })
    .transform((url) => url.replace(/\/+$/, ''))
    .describe('the URL at which clients reach this server, such as https://api.example.com'),
  SMTP_URL: z
    .url({ protocol: /^smtps?$/ })
    .describe('an SMTP URL, such as smtps://user:password@smtp.example.com'),
  MAIL_FROM: z
    .string()
    .includes('@')
    .describe('the sender of sign-in e-mails, such as "Marram <hello@example.com>"'),
  MEDIA_DIR: z.string().describe('a writable directory for uploaded photos'),
  HOST: z.string().optional().describe('the IP address to listen on'),
  TRUST_PROXY: z.coerce
    .number()
    .int()
    .min(0)
    .default(0)
    .describe('the number of reverse proxies in front of this server'),
  REQUESTS_PER_MINUTE: z.coerce.number().int().min(1).default(600).describe('a positive integer'),
  CORS_ORIGINS: listSetting.describe('a comma-separated list of browser origins'),
  GOOGLE_CLIENT_IDS: listSetting.describe('a comma-separated list of OAuth client ids'),
  IOS_APP_ID: z
    .string()
    .regex(/^[A-Z0-9]{10}\.[\w.-]+$/)
    .optional()
    .describe('the Apple team id and the bundle id, such as A1B2C3D4E5.com.example.marram'),
  ANDROID_PACKAGE: z
    .string()
    .regex(/^\w+(\.\w+)+$/)
    .optional()
    .describe('the Android package name, such as com.example.marram'),
  ANDROID_CERT_FINGERPRINTS: listSetting
    .pipe(
      z.array(
        z
          .string()
          .toUpperCase()
          .regex(/^[0-9A-F]{2}(:[0-9A-F]{2}){31}$/),
      ),
    )
    .describe('a comma-separated list of SHA-256 certificate fingerprints, as keytool prints them'),
  LOG_LEVEL: z
    .enum(['debug', 'info', 'warn', 'error', 'silent'])
    .default('info')
    .describe('debug, info, warn, error or silent'),
});
export type Settings = z.infer<typeof settingsSchema>;

export type Environment = Record<string, string | undefined>;

/** Throws a StartupError with one line for each missing or invalid variable. */
export function parseSettings<Shape extends Record<string, z.ZodType>>(
  schema: z.ZodObject<Shape>,
  environment: Environment,
): z.infer<z.ZodObject<Shape>> {
  const variables = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const result = schema.safeParse(variables);
  if (result.success) return result.data;

  const names = new Set(result.error.issues.map((issue) => String(issue.path[0])));
  const lines = [...names].map((name) => {
    const problem = name in variables ? 'is invalid' : 'is not set';
    return `${name} ${problem}. Set it to ${schema.shape[name]?.description}.`;
  });
  throw new StartupError(lines.join('\n'));
}
