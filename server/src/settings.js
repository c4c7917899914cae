import { resolve } from 'node:path';
import { z } from 'zod';
import { email } from '#rules/schemas/common.js';
import { OperatorError } from './db/errors.js';

const list = z.string().transform((text) => text.split(/[\s,]+/).filter(Boolean));

const webAddress = z.url({ protocol: /^https?$/, abort: true, error: 'must be an http or https address' });

const path = z.string().transform((text) => resolve(text));

// The app gives up on a call after 15 seconds.
const WAIT_RANGE = 'must be above 0 and at most 14';

const PORT_RANGE = 'must be a number from 0 to 65535';

// `35` is for every currency; `GBP=35,JPY=50` names each.
const FEE = /^(?:([A-Z]{3})=)?(\d{1,8})$/i;
const fees = list
  .refine((parts) => parts.every((part) => FEE.test(part)), 'must be in minor units, as 35 or GBP=35,JPY=50')
  .transform((parts) =>
    Object.fromEntries(
      parts.map((part) => FEE.exec(part)).map(([, code, fee]) => [code?.toUpperCase() ?? 'any', Number(fee)]),
    ),
  );

// Express reads `true` as "believe anyone", which would let a caller choose their own address.
const PROXY_WORDS = { off: 0, false: 0, on: 1, true: 1 };
const proxies = z
  .string()
  .transform((text) => PROXY_WORDS[text.toLowerCase()] ?? (/^\d+$/.test(text) ? Number(text) : text));

/** Each setting, under the name of its environment variable. */
export const SETTINGS = {
  PORT: z.coerce.number(PORT_RANGE).int(PORT_RANGE).min(0, PORT_RANGE).max(65535, PORT_RANGE).default(3000),
  HOST: z.string().default('127.0.0.1'),
  PUBLIC_URL: webAddress
    .refine((address) => new URL(address).pathname === '/', 'must have no path, as https://clubs.example.org')
    .transform((address) => new URL(address).origin)
    .optional(),
  TRUST_PROXY: proxies.default(0),
  DATA_DIR: path.prefault('data'),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must start with postgres://')
    .optional(),
  SMTP_URL: z
    .url({ protocol: /^smtps?$/, hostname: /./, error: 'must be an smtp or smtps address, with a host' })
    .optional(),
  MAIL_FROM: z
    .string()
    .regex(/[^\s<@]@[^\s>@]/, 'must hold an address, as Name <name@example.org>')
    .optional(),
  PLATFORM_FEE_FLAT: fees.default({}).transform((byCurrency) => ({ any: 0, ...byCurrency })),
  CLUB_STARTERS: list
    .refine((parts) => parts.every((part) => email.safeParse(part).success), 'must list e-mail addresses')
    .pipe(z.array(email))
    .optional(),
  PAYMENT_ADAPTER: path.optional(),
  PAYMENT_WAIT_SECONDS: z.coerce.number(WAIT_RANGE).positive(WAIT_RANGE).max(14, WAIT_RANGE).default(10),
  PUSH_GATEWAY_URL: webAddress.transform((address) => address.replace(/\/+$/, '')).optional(),
  WEB_APP_DIR: path.optional(),
  APP_ID: z.string().default('org.hatstand.app'),
  APPLE_TEAM_ID: z.string().optional(),
  ANDROID_CERTIFICATES: list.optional(),
  LOG_LEVEL: z
    .enum(
      ['trace', 'debug', 'info', 'warn', 'error', 'silent'],
      'must be trace, debug, info, warn, error or silent',
    )
    .default('info'),
};

const camelCase = (name) => name.toLowerCase().replace(/_(.)/g, (match, letter) => letter.toUpperCase());

/** The settings in an environment, named in camel case: `DATA_DIR` is `dataDir`. An empty one is unset. */
export function readSettings(env) {
  const read = ([name, schema]) => {
    const { data, error } = schema.safeParse(env[name]?.trim() || undefined);
    if (error) throw new OperatorError(`${name} ${error.issues[0].message}.`);
    return [camelCase(name), data];
  };
  return Object.fromEntries(Object.entries(SETTINGS).map(read));
}

export function demandMailServer({ smtpUrl }) {
  if (!smtpUrl) {
    throw new OperatorError('SMTP_URL is not set. Name your mail server, as smtps://user:password@host.');
  }
}
