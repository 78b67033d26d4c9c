import path from 'node:path';
import {z} from 'zod';
import {email} from '@workplace/core';

const urlOf = (protocol: RegExp, example: string): z.ZodURL =>
  z.url({protocol, error: `must be an address such as ${example}`});

const emailList = z
  .string()
  .transform(list => list.split(/[\s,;]+/).filter(Boolean))
  .pipe(z.array(email));

const environmentSchema = z.object({
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65535).default(8080),
  DATA_DIR: z.string().default('data'),
  DATABASE_URL: urlOf(/^postgres(ql)?$/, 'postgres://user:password@host/database').optional(),
  S3_URL: urlOf(/^https?$/, 'https://files.example.com/bucket').optional(),
  S3_ACCESS_KEY: z.string().default(''),
  S3_SECRET_KEY: z.string().default(''),
  S3_REGION: z.string().default('us-east-1'),
  SMTP_URL: urlOf(/^smtps?$/, 'smtps://user:password@mail.example.com').optional(),
  MAIL_FROM: z.string().includes('@').default('Workplace <workplace@localhost>'),
  TRUSTED_PROXIES: z.string().optional(),
  LEARNING_EDITORS: emailList.default([]),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info']).default('warn'),
});

export interface Bucket {
  url: string;
  accessKeyId: string;
  secretAccessKey: string;
  region: string;
}

export interface Settings {
  /** `workplace local`: any email signs in with 000000, from this machine only. */
  standIn: boolean;
  host: string;
  port: number;
  dataDir: string;
  databaseUrl?: string;
  bucket?: Bucket;
  smtpUrl?: string;
  mailFrom: string;
  trustedProxies?: string;
  learningEditors: string[];
  logLevel: string;
}

/** A fault that the operator can mend, so it is printed without a stack. */
export class SetupError extends Error {}

export function readSettings(standIn: boolean, environment: NodeJS.ProcessEnv): Settings {
  const given = Object.entries(environment).filter(([, value]) => value !== '');
  const {data: env, error} = environmentSchema.safeParse(Object.fromEntries(given));
  if (error) {
    const faults = error.issues.map(issue => `  ${String(issue.path[0])}: ${issue.message}`);
    throw new SetupError(['These settings are not valid:', ...faults].join('\n'));
  }
  if (env.S3_URL && !(env.S3_ACCESS_KEY && env.S3_SECRET_KEY)) {
    throw new SetupError('S3_URL needs S3_ACCESS_KEY and S3_SECRET_KEY.');
  }
  return {
    standIn,
    host: standIn ? '127.0.0.1' : env.HOST,
    port: env.PORT,
    dataDir: path.resolve(env.DATA_DIR),
    databaseUrl: env.DATABASE_URL,
    bucket: env.S3_URL
      ? {
          url: env.S3_URL.replace(/\/$/, ''),
          accessKeyId: env.S3_ACCESS_KEY,
          secretAccessKey: env.S3_SECRET_KEY,
          region: env.S3_REGION,
        }
      : undefined,
    // Nobody's address is verified on the stand-in, so it never sends real mail.
    smtpUrl: standIn ? undefined : env.SMTP_URL,
    mailFrom: env.MAIL_FROM,
    trustedProxies: standIn ? undefined : env.TRUSTED_PROXIES,
    learningEditors: env.LEARNING_EDITORS,
    logLevel: env.LOG_LEVEL,
  };
}
