import { hasStatus } from "./api-error";

/** Returns the body of a `client.http` call. Failed calls reject, so `data` is always present. */
export async function readData<Data>(call: Promise<{ data?: Data }>): Promise<Data> {
  const { data } = await call;
  if (data === undefined) throw new Error("Expected a response body, but it was empty.");
  return data;
}

/** Like `readData`, but returns null for a 404. */
export async function readOptionalData<Data>(call: Promise<{ data?: Data }>): Promise<Data | null> {
  try {
    return await readData(call);
  } catch (error) {
    if (hasStatus(error, 404)) return null;
    throw error;
  }
}
