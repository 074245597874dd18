import { sha256 } from "@noble/hashes/sha2.js";
import { randomBytes, utf8ToBytes } from "@noble/hashes/utils.js";

function encodeBase64Url(bytes: Uint8Array): string {
  const base64 = btoa(String.fromCharCode(...bytes));
  return base64.replaceAll("+", "-").replaceAll("/", "_").replaceAll("=", "");
}

export function createVerifier(): string {
  return encodeBase64Url(randomBytes(32));
}

/** Returns the S256 code challenge for `verifier` (RFC 7636). */
export function createChallenge(verifier: string): string {
  return encodeBase64Url(sha256(utf8ToBytes(verifier)));
}
