import { homedir } from 'node:os';
import { join, resolve } from 'node:path';

import { z } from 'zod';

const environment = z.object({
  PORT: z.coerce.number().int().min(0).max(65535).default(3000),
  HOST: z.string().default('127.0.0.1'),
  DATA_DIR: z
    .string()
    .default(join(homedir(), '.construction-bill-quantities'))
    .transform((path) => resolve(path)),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must start with postgres://')
    .optional(),
  SMTP_URL: z
    .string()
    .regex(/^smtps?:\/\//, 'must start with smtp:// or smtps://')
    .optional(),
  MAIL_FROM: z.string().default('no-reply@localhost'),
  /** A CSV of code,name_hr,name_en that replaces the built-in KPD codes. */
  KPD_FILE: z.string().optional(),
  SIGN_INS_PER_MINUTE: z.coerce.number().int().positive().default(60),
  /** Addresses of reverse proxies whose X-Forwarded-For is believed, separated by commas. */
  TRUST_PROXY: z.string().optional(),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('warn'),
});

export type Settings = z.output<typeof environment>;

/** A variable that is set but empty counts as unset. */
export function readSettings(variables: Record<string, string | undefined>): Settings {
  const result = environment.safeParse(
    Object.fromEntries(Object.entries(variables).filter(([, value]) => value)),
  );
  if (result.success) return result.data;
  const problems = result.error.issues.map(({ path, message }) => `${path.join('.')}: ${message}`);
  throw new Error(`Bad settings. ${problems.join('; ')}`);
}
