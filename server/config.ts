import * as z from "zod";

const listSchema = z
  .string()
  .default("")
  .transform((list) => list.split(/[\s,]+/).filter(Boolean));

const databaseUrlSchema = z.url({ protocol: /^postgres(ql)?$/, error: "expected a postgres:// URL" });
const httpUrlSchema = z.url({ protocol: /^https?$/, error: "expected an http:// or https:// URL" });

const environmentSchema = z.object({
  DATABASE_URL: databaseUrlSchema,
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: "expected an smtp:// or smtps:// URL" }),
  MAIL_FROM: z.string({ error: "expected a sender address" }).includes("@"),
  SUPPORT_EMAIL: z.email({ error: "expected an e-mail address" }),
  PUBLIC_URL: httpUrlSchema,
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  BIND_ADDRESS: z.string().optional(),
  LOG_LEVEL: z.enum(["silent", "error", "warn", "info", "debug"]).default("info"),
  TRUSTED_PROXY_COUNT: z.coerce.number().int().nonnegative().default(0),
  WEB_ORIGINS: listSchema.pipe(z.array(httpUrlSchema.transform((url) => new URL(url).origin))),
  IOS_APP_IDS: listSchema,
  ANDROID_PACKAGE: z.string().optional(),
  ANDROID_CERTIFICATE_FINGERPRINTS: listSchema.pipe(
    z.array(
      z.string().regex(/^([0-9a-f]{2}:){31}[0-9a-f]{2}$/i, "expected colon-separated SHA-256 fingerprints"),
    ),
  ),
});

export type Config = z.infer<typeof environmentSchema>;

type Environment = Record<string, string | undefined>;

function parseEnvironment<T>(schema: z.ZodType<T>, environment: Environment): T {
  // An empty variable counts as unset; otherwise an empty PORT would be port 0.
  const result = schema.safeParse(
    Object.fromEntries(Object.entries(environment).filter(([, value]) => value)),
  );
  if (result.success) return result.data;
  const problems = result.error.issues.map((issue) => `${String(issue.path[0])}: ${issue.message}`);
  throw new Error(`Invalid environment variables:\n${problems.join("\n")}`);
}

export function readConfig(environment: Environment): Config {
  return parseEnvironment(environmentSchema, environment);
}

/** The operator commands need no other variable. */
export function readDatabaseUrl(environment: Environment): string {
  return parseEnvironment(environmentSchema.pick({ DATABASE_URL: true }), environment).DATABASE_URL;
}
