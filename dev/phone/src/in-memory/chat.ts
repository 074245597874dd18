import type { Acknowledgement, ClientEventResults } from "@dailies/api/live";
import { MessageInput, ThreadJoinInput } from "@dailies/api/threads";
import type { Message } from "@dailies/api/types.gen";
import type { LiveTransport, LiveTransportOptions } from "@dailies/client/live/transport";
import { maskContactDetails } from "@dailies/rules/masking/mask";

type Result = Acknowledgement<ClientEventResults[keyof ClientEventResults]>;

/** An in-process chat server for one user. It echoes each message as a masked `message:new`. */
export function createInMemoryChat(senderUserId: string) {
  const messages: Message[] = [];
  const connections = new Set<LiveTransportOptions>();
  let isConnected = true;

  function getLastSequence(threadId: string): number {
    return messages.filter((message) => message.threadId === threadId).length;
  }

  function storeMessage(input: MessageInput): Message {
    const text = maskContactDetails(input.text);
    const message = {
      ...input,
      id: input.clientId,
      sequence: getLastSequence(input.threadId) + 1,
      senderUserId,
      senderName: null,
      text,
      isMasked: text !== input.text,
      createdAt: new Date().toISOString(),
    };
    messages.push(message);
    for (const connection of connections) connection.onEvent("message:new", message);
    return message;
  }

  async function handleEvent(name: string, payload: unknown): Promise<Result> {
    if (!isConnected) throw new Error(`Cannot send "${name}": the chat is disconnected.`);
    if (name === "thread:join") {
      return { ok: true, lastSequence: getLastSequence(ThreadJoinInput.parse(payload).threadId) };
    }
    const input = MessageInput.parse(payload);
    const stored = messages.find((message) => message.clientId === input.clientId);
    return { ok: true, message: stored ?? storeMessage(input) };
  }

  return {
    listMessages: () => [...messages],
    setConnected(value: boolean): void {
      isConnected = value;
      for (const connection of connections) {
        if (value) connection.onConnect();
        else connection.onDisconnect();
      }
    },
    openTransport(options: LiveTransportOptions): LiveTransport {
      connections.add(options);
      if (isConnected) options.onConnect();
      return { send: handleEvent, close: () => connections.delete(options) };
    },
  };
}
