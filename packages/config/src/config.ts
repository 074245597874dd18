import * as z from "zod";

import { DatabaseUrl, HttpUrl, Origin, Port, Secret } from "./environment";

const LOG_LEVELS = ["debug", "info", "warn", "error", "silent"] as const;
const PROXY_COUNT_MESSAGE = "must be an integer of at least 0";
const POOL_SIZE_MESSAGE = "must be an integer of at least 2";

const RequiredText = z.string("is required").trim();

export const LogLevel = z.enum(LOG_LEVELS, `must be one of ${LOG_LEVELS.join(", ")}`);

const CALLBACK_SECRET_MESSAGE = "must be whsec_ followed by base64 (openssl rand -base64 32)";
const CallbackSecret = Secret.refine(
  (secret) => z.base64().safeParse(secret.replace(/^whsec_/, "")).success,
  CALLBACK_SECRET_MESSAGE,
);

const PAYMENT_PROVIDER_VARIABLES = [
  "PAYMENT_PROVIDER_URL",
  "PAYMENT_PROVIDER_API_KEY",
  "PAYMENT_PROVIDER_CALLBACK_SECRET",
];

const paymentProviderCheck = z.superRefine<Record<string, unknown>>((variables, context) => {
  const missingNames = PAYMENT_PROVIDER_VARIABLES.filter((name) => variables[name] === undefined);
  if (missingNames.length === PAYMENT_PROVIDER_VARIABLES.length) return;
  for (const name of missingNames) {
    const message = "is required when another PAYMENT_PROVIDER_ variable is set";
    context.addIssue({ code: "custom", path: [name], message });
  }
});

/** The production server's environment variables. `.env.example` documents each. */
export const Config = z
  .object({
    DATABASE_URL: DatabaseUrl,
    DATABASE_POOL_SIZE: z.coerce
      .number(POOL_SIZE_MESSAGE)
      .pipe(z.int(POOL_SIZE_MESSAGE).min(2))
      .default(10),
    PUBLIC_URL: Origin,
    APP_SECRET: Secret,
    SMTP_URL: z.url({ protocol: /^smtps?$/, error: "must be an smtp:// or smtps:// URL" }),
    MAIL_FROM: RequiredText.includes("@", "must contain an e-mail address"),
    OPERATOR_NAME: RequiredText,
    OPERATOR_ADDRESS: RequiredText,
    OPERATOR_EMAIL: z.email("must be an e-mail address"),
    OPERATOR_VAT_NUMBER: RequiredText.optional(),
    PAYMENT_PROVIDER_URL: HttpUrl.optional(),
    PAYMENT_PROVIDER_API_KEY: Secret.optional(),
    PAYMENT_PROVIDER_CALLBACK_SECRET: CallbackSecret.optional(),
    PUSH_RELAY_URL: HttpUrl.optional(),
    PUSH_RELAY_TOKEN: Secret.optional(),
    APP_IDENTIFIER: RequiredText.default("uk.dailies.app"),
    HOST: RequiredText.default("127.0.0.1"),
    PORT: Port.default(3000),
    TRUSTED_PROXY_COUNT: z.coerce
      .number(PROXY_COUNT_MESSAGE)
      .pipe(z.int(PROXY_COUNT_MESSAGE).min(0))
      .default(0),
    METRICS_HOST: RequiredText.default("127.0.0.1"),
    METRICS_PORT: Port.optional(),
    LOG_LEVEL: LogLevel.default("info"),
  })
  .check(paymentProviderCheck);
export type Config = z.infer<typeof Config>;
