import { z } from 'zod';
import { bundledFiles } from '../bundled-files.ts';

const wholeNumber = (min: number, max: number) => {
  const error = `must be a whole number from ${min} to ${max}`;
  return z.coerce.number({ error }).int({ error }).min(min, { error }).max(max, { error });
};

export const serverSettings = z.object({
  HOST: z.string().trim().default('127.0.0.1'),
  PORT: wholeNumber(0, 65_535).default(3000),
  SESSION_SECRET: z.string().min(32, 'must be at least 32 characters (try `openssl rand -hex 32`)'),
  TRUSTED_PROXIES: wholeNumber(0, 10).default(0),
  CORS_ORIGINS: z
    .string()
    .transform((list) => list.split(',').map((origin) => origin.trim()))
    .pipe(z.array(z.url('must be origins such as http://localhost:8081, separated by commas')))
    .transform((urls) => urls.map((url) => new URL(url).origin))
    .default([]),
  WEB_DIR: z.string().default(bundledFiles.webBuild),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).optional(),
});

export const postgresSettings = z.object({
  DATABASE_URL: z
    .string()
    .trim()
    .regex(/^postgres(ql)?:\/\//, 'must start with postgres://'),
  DATABASE_POOL_SIZE: wholeNumber(2, 200).default(10),
});

export const demoSettings = z.object({ DATA_DIR: z.string().default('.data') });
