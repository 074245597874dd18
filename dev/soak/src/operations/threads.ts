import { randomUUID } from "node:crypto";

import type { Acknowledgement } from "@dailies/api/live";
import type { ErrorBody, Message } from "@dailies/api/types.gen";
import { connectSocket } from "@dailies/test/socket";

import { type HttpResponse, REQUEST_TIMEOUT_MS } from "../cluster/http";
import { defineRequest, type Operation, type OperationInput } from "./operation";
import { selectPencils, selectThreads } from "./subjects";

type MessageInput = Pick<Message, "threadId" | "clientId" | "text">;

/** Not a violation: a server closes the sockets of a user who signs out, leaves or is suspended. */
const SOCKET_CLOSED = { status: 0 };

/** Converts a refused handshake to a response, and rethrows a connection error. */
function toHandshakeResponse(error: Error & { data?: ErrorBody }): HttpResponse<never> {
  if (!error.data) throw error;
  return { status: error.data.code === "internal_error" ? 500 : 401, errorCode: error.data.code };
}

async function emitMessage(
  serverUrl: string,
  token: string,
  input: MessageInput,
): Promise<HttpResponse<Message>> {
  const socket = await connectSocket(serverUrl, { token });
  if (socket.disconnected) return SOCKET_CLOSED;
  try {
    const acknowledgement: Acknowledgement<{ message: Message }> = await socket
      .timeout(REQUEST_TIMEOUT_MS)
      .emitWithAck("message:send", input);
    return acknowledgement.ok
      ? { status: 200, body: acknowledgement.message }
      : { status: acknowledgement.status, errorCode: acknowledgement.error.code };
  } catch (error) {
    if (socket.disconnected) return SOCKET_CLOSED;
    throw error;
  } finally {
    socket.disconnect();
  }
}

/** Sends one message. It is resent after a failure, and sometimes while it is still in flight. */
async function sendMessage({ market, random, account, id }: OperationInput) {
  const input = {
    threadId: id,
    clientId: randomUUID(),
    text: `Scene ${random.drawInteger(1, 999)} is first.`,
  };
  const sentAtTick = performance.now();

  async function attemptSend() {
    const response = await market.cluster.servers.callServer("message:send", (serverUrl) =>
      emitMessage(serverUrl, account.token, input).catch(toHandshakeResponse),
    );
    if (response.body) {
      market.acknowledgedMessages.push({
        ...response.body,
        ...input,
        sentAtTick,
        acknowledgedAtTick: performance.now(),
      });
    }
    return response;
  }

  const [response] = await Promise.all([attemptSend(), random.drawBoolean(0.2) && attemptSend()]);
  return response.status === 0 || response.status >= 500 ? attemptSend() : response;
}

export const threadOperations: Operation[] = [
  defineRequest("POST /threads", {
    weight: 6,
    actor: "party",
    subject: selectPencils(),
    body: ({ jobId, crewUserId }) => ({ jobId, crewUserId }),
  }),
  { name: "message:send", weight: 70, actor: "party", subject: selectThreads(), run: sendMessage },
  defineRequest("POST /threads/{id}/read", {
    weight: 15,
    actor: "party",
    subject: selectThreads(),
    body: ({ random }) => ({ sequence: random.drawInteger(1, 12) }),
  }),
];
