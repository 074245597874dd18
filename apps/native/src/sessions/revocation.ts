import type { Device } from "@/device/device";
import type { Client } from "@dailies/client/client";
import { fetchWithTimeout, REQUEST_TIMEOUT_MS } from "@dailies/client/http/timeout";

/** Ends the signed-out token's session on the server. A failure keeps the token for a retry. */
async function revokeSignedOutToken({ fetch, signedOutTokenStore }: Device, client: Client) {
  const token = signedOutTokenStore.get();
  if (token === null || !client.connection.isOnline()) return;
  try {
    const { response } = await client.http.POST("/sign-out", {
      headers: { Authorization: `Bearer ${token}` },
      // The client's default fetch would send the current session's token instead.
      fetch: (request) => fetchWithTimeout(fetch, request, REQUEST_TIMEOUT_MS),
    });
    if (response.ok || response.status === 401) await signedOutTokenStore.delete();
  } catch {
    // A failed probe starts the polling that triggers the retry.
    await client.connection.checkServer();
  }
}

/** Attempts revocation now and on each reconnection. Returns a function that stops the retries. */
export function startRevocation(device: Device, client: Client): () => void {
  const revokeToken = () => void revokeSignedOutToken(device, client);
  revokeToken();
  return client.connection.subscribe(revokeToken);
}
