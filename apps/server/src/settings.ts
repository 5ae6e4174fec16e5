import * as v from 'valibot';

const url = (pattern: RegExp, example: string): v.GenericSchema<string | undefined> =>
  v.optional(v.pipe(v.string(), v.regex(pattern, `must look like ${example}`)));

const Settings = v.object({
  DATABASE_URL: url(/^postgres(ql)?:\/\//, 'postgres://user:password@host/database'),
  SMTP_URL: url(/^smtps?:\/\//, 'smtps://user:password@host:465'),
  PUBLIC_URL: url(/^https?:\/\/[^/\s]+\/?$/, 'https://conference.example.org'),
  MAIL_FROM: v.optional(v.string(), 'Conference <conference@localhost>'),
  SECRET_KEY: v.optional(v.pipe(v.string(), v.minLength(32, 'must have at least 32 characters'))),
  MIN_APP_VERSION: v.optional(
    v.pipe(v.string(), v.regex(/^\d+\.\d+\.\d+$/, 'must look like 1.2.0')),
    '0.1.0',
  ),
  /** The addresses of the proxies in front, separated by commas. */
  TRUST_PROXY: v.optional(v.string()),
});
export type Settings = v.InferOutput<typeof Settings>;

export function readSettings(environment: Record<string, string | undefined>): Settings {
  const result = v.safeParse(
    Settings,
    Object.fromEntries(Object.entries(environment).filter(([, value]) => value)),
  );
  if (result.success) return result.output;
  throw new Error(result.issues.map((issue) => `${v.getDotPath(issue)} ${issue.message}.`).join('\n'));
}
