export const PROVIDER_API_KEY = "soak-placeholder-api-key";
export const CALLBACK_SECRET = `whsec_${btoa("soak-placeholder-callback-secret")}`;
/** Shorter than in production, so that a provider timeout does not stall the run. */
export const PROVIDER_TIMEOUT_MS = 1500;

/** What the driver passes to a server process, as JSON in its first argument. */
export interface ServerConfig {
  databaseUrl: string;
  clockPath: string;
  calendarParserPath: string;
  providerUrl: string;
  smtpUrl: string;
  pushRelay: { url: string; accessToken: string };
}
