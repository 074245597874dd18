const SENSITIVE_KEYS = [
  "authorization",
  "cookie",
  "email",
  "homePostcode",
  "otp",
  "phone",
  "postcode",
  "pushToken",
  "secret",
  "to",
  "token",
];

export const SENSITIVE_PATHS = SENSITIVE_KEYS.flatMap((key) => [key, `*.${key}`]);

/** Drizzle appends the SQL and its bound values to this prefix. */
const FAILED_QUERY_PATTERN = /Failed query:.*/s;
const EMAIL_ADDRESS_PATTERN = /[^\s<>@]{1,64}@[^\s<>@]+/g;
/** PostgreSQL quotes the rejected value in the messages of SQLSTATE class 22. */
const DATA_EXCEPTION_CODE_PATTERN = /^22\w{3}$/;
const MAX_CAUSE_DEPTH = 4;

interface SerialisedError {
  type: string;
  message: string;
  code?: string;
  stack?: string;
  cause?: SerialisedError;
}

export function redactText(text: string): string {
  return text
    .replace(FAILED_QUERY_PATTERN, "Failed query")
    .replace(EMAIL_ADDRESS_PATTERN, "[Redacted]");
}

/** Returns the frames of `error.stack` without the message that precedes them. */
function getStackFrames({ stack = "", message }: Error): string {
  const lines = stack.replace(message, "").split("\n");
  return lines.filter((line) => line.startsWith("    at ")).join("\n");
}

/** Copies an allowlist of properties, since drivers attach rows and recipients to their errors. */
export function serialiseError(error: unknown, depth = 0): SerialisedError {
  if (!(error instanceof Error)) return { type: typeof error, message: redactText(String(error)) };

  const code = "code" in error ? String(error.code) : undefined;
  const isDataException = DATA_EXCEPTION_CODE_PATTERN.test(code ?? "");
  const hasCause = error.cause !== undefined && depth < MAX_CAUSE_DEPTH;
  return {
    type: error.constructor.name,
    message: isDataException ? "Data exception" : redactText(error.message),
    code,
    stack: getStackFrames(error),
    cause: hasCause ? serialiseError(error.cause, depth + 1) : undefined,
  };
}
