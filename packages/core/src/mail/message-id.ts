import type { Settings } from "../context";

/** Formats a Message-ID (RFC 5322). `keyParts` are stored values that together identify one mail. */
export function formatMessageId({ publicUrl }: Settings, keyParts: (string | number)[]): string {
  return `<${keyParts.join(".")}@${new URL(publicUrl).hostname}>`;
}
