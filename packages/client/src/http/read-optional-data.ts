import { hasStatus } from "./api-error";
import { readData } from "./read-data";

/** Like `readData`, but returns null for a 404. */
export async function readOptionalData<Data>(call: Promise<{ data?: Data }>): Promise<Data | null> {
  try {
    return await readData(call);
  } catch (error) {
    if (hasStatus(error, 404)) return null;
    throw error;
  }
}
