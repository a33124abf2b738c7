import { z } from 'zod';
import { authSettingsSchema } from './account/auth/settings';

const fieldsSchema = authSettingsSchema.safeExtend({
  PORT: z.coerce.number().int().min(0).max(65535).default(8080),
  HOST: z.string().default('127.0.0.1'),
  DATA_DIR: z.string().default('data'),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must start with postgres://')
    .optional(),
  DATABASE_POOL_SIZE: z.coerce.number().int().min(2).max(500).default(10),
  PUBLIC_URL: z
    .url({ protocol: /^https?$/, abort: true })
    .refine((url) => new URL(url).pathname === '/', 'must have no path')
    .transform((url) => new URL(url).origin)
    .optional(),
  TRUSTED_PROXIES: z
    .string()
    .transform((list) => list.split(',').map((entry) => entry.trim()))
    .pipe(z.array(z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], 'must be addresses or CIDR ranges')))
    .default([]),
  TILE_URL: z
    .string()
    .regex(/^none$|^https?:\/\/(?=.*\{z\})(?=.*\{x\})(?=.*\{-?y\})/, 'must hold {z}, {x} and {y}, or be none')
    .default('https://tile.openstreetmap.org/{z}/{x}/{y}.png'),
  TILE_ATTRIBUTION: z.string().default('© OpenStreetMap contributors'),
  ANDROID_PACKAGE: z.string().optional(),
  ANDROID_CERT_SHA256: z
    .string()
    .transform((list) => list.split(',').map((entry) => entry.trim().toUpperCase()))
    .pipe(
      z.array(z.string().regex(/^([0-9A-F]{2}:){31}[0-9A-F]{2}$/, 'must be 32 hex pairs joined by colons')),
    )
    .default([]),
  REQUESTS_PER_MINUTE: z.coerce.number().int().min(1).default(600),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
});

const settingsSchema = fieldsSchema.refine(
  ({ ANDROID_PACKAGE, ANDROID_CERT_SHA256 }) => Boolean(ANDROID_PACKAGE) === ANDROID_CERT_SHA256.length > 0,
  'ANDROID_PACKAGE and ANDROID_CERT_SHA256 must be set together',
);
export type Settings = z.infer<typeof settingsSchema>;

/** An empty value counts as unset, as container tools pass one for a variable left blank. */
export function readSettings(environment: NodeJS.ProcessEnv): Settings {
  const given = Object.entries(environment).filter(([, value]) => value?.trim());
  const result = settingsSchema.safeParse(Object.fromEntries(given));
  if (!result.success) throw new Error(`Invalid settings:\n${z.prettifyError(result.error)}`);
  return result.data;
}
