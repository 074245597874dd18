import { readData } from "./read-data";

export interface DownloadedFile {
  fileName: string;
  mimeType: string;
  bytes: Uint8Array<ArrayBuffer>;
}

/** Returns the body of a `client.http` call that has `parseAs: "arrayBuffer"`. */
export async function readBytes(
  call: Promise<{ data?: ArrayBuffer }>,
): Promise<DownloadedFile["bytes"]> {
  return new Uint8Array(await readData(call));
}
