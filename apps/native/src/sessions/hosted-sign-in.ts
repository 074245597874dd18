import type { Device } from "@/device/device";
import type { Account } from "@dailies/api/types.gen";
import type { Client } from "@dailies/client/client";
import { ApiError } from "@dailies/client/http/api-error";
import { readData } from "@dailies/client/http/read-data";
import { APP_SIGN_IN_PATH } from "@dailies/rules/sessions";

import { createChallenge, createVerifier } from "./pkce";

const VERIFIER_KEY = "sign-in-verifier";

export type HostedSignIn = ReturnType<typeof createHostedSignIn>;

export function createHostedSignIn(
  device: Device,
  client: Client,
  onSignedIn: (token: string, account: Account) => void,
) {
  const { authBrowser, keyValueStore, serverUrl } = device;
  let currentExchange: Promise<void> | null = null;

  async function exchangeCode(code: string): Promise<void> {
    const verifier = keyValueStore.get(VERIFIER_KEY);
    if (verifier === null) {
      throw new ApiError(400, {
        code: "NO_VERIFIER",
        message: "This sign-in was not started on this phone. Please start again.",
      });
    }
    const { token, account } = await readData(
      client.http.POST("/sign-in/app", { body: { code, verifier } }),
    );
    onSignedIn(token, account);
  }

  return {
    /** Opens the hosted page. Resolves with its one-time code, or null if it was dismissed. */
    async requestCode(): Promise<string | null> {
      // The stored verifier outlives the process, which the system may kill while the user reads
      // the mail. It is reused so that a page from an earlier attempt remains valid.
      const verifier = keyValueStore.get(VERIFIER_KEY) ?? createVerifier();
      keyValueStore.set(VERIFIER_KEY, verifier);

      const returnUrl = authBrowser.createReturnUrl("/sign-in");
      const query = new URLSearchParams({
        challenge: createChallenge(verifier),
        redirect_uri: returnUrl,
      });
      const redirectUrl = await authBrowser.openSession(
        `${serverUrl}${APP_SIGN_IN_PATH}?${query}`,
        returnUrl,
      );
      return redirectUrl === null ? null : new URL(redirectUrl).searchParams.get("code");
    },

    /** Exchanges `code` for a token. Android can deliver a link twice, so calls share a request. */
    redeemCode(code: string): Promise<void> {
      currentExchange ??= exchangeCode(code).catch((error: unknown) => {
        currentExchange = null;
        throw error;
      });
      return currentExchange;
    },
  };
}
