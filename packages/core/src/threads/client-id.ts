import { validate as isUuid } from "uuid";

import type { Message } from "@dailies/api/threads";
import { maskContactDetails } from "@dailies/rules/masking/mask";

type MessageIds = Pick<Message, "id" | "clientId" | "senderUserId">;

/**
 * The sender chooses `clientId`, so it is free text. It is stored unchanged to detect a resend,
 * and if it holds contact details, other readers get the message's `id` in its place.
 */
export function getPublicClientId({ id, clientId }: MessageIds): string {
  return isUuid(clientId) || maskContactDetails(clientId) === clientId ? clientId : id;
}

/** Returns `message` as `readerUserId` may see it. */
export function maskClientId<Item extends MessageIds>(message: Item, readerUserId: string): Item {
  if (message.senderUserId === readerUserId) return message;
  return { ...message, clientId: getPublicClientId(message) };
}
