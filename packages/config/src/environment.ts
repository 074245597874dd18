import * as z from "zod";

const MIN_SECRET_LENGTH = 32;
const MIN_SECRET_DISTINCT_CHARACTERS = 10;
const PLACEHOLDER_PATTERN = /change.?me|example|password|placeholder/i;
const SECRET_MESSAGE = `must be at least ${MIN_SECRET_LENGTH} random characters (openssl rand -base64 32)`;
const PORT_MESSAGE = "must be a port number";

export class ConfigError extends Error {}

function isStrongSecret(secret: string): boolean {
  return (
    secret.length >= MIN_SECRET_LENGTH &&
    new Set(secret).size >= MIN_SECRET_DISTINCT_CHARACTERS &&
    !PLACEHOLDER_PATTERN.test(secret)
  );
}

export const Secret = z.string(SECRET_MESSAGE).refine(isStrongSecret, SECRET_MESSAGE);

export const Port = z.coerce.number(PORT_MESSAGE).pipe(z.int(PORT_MESSAGE).min(0).max(65_535));

export const DatabaseUrl = z.url({
  protocol: /^postgres(ql)?$/,
  error: "must be a postgres:// URL",
});

export const HttpUrl = z.url({
  protocol: /^https?$/,
  error: "must be an http:// or https:// URL",
  abort: true,
});

export const Origin = HttpUrl.refine(
  (url) => new URL(url).pathname === "/",
  "must have no path",
).transform((url) => new URL(url).origin);

/**
 * Parses `environment`, treating empty variables as unset. The ConfigError names each invalid
 * variable and never includes its value.
 */
export function parseEnvironment<Variables>(
  schema: z.ZodType<Variables>,
  environment: NodeJS.ProcessEnv,
): Variables {
  const entries = Object.entries(environment).filter(([, value]) => value?.trim());
  const result = schema.safeParse(Object.fromEntries(entries));
  if (result.success) return result.data;

  const lines = result.error.issues.map(({ path, message }) => `  ${path.join(".")} ${message}`);
  throw new ConfigError(["Invalid settings (see .env.example):", ...lines].join("\n"));
}
