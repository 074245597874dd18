import { type IncomingMessage, request } from "node:http";
import { text } from "node:stream/consumers";

export const REQUEST_TIMEOUT_MS = 150_000;

export interface HttpRequest {
  method: string;
  headers?: Record<string, string>;
  /** A FormData is sent as multipart, and any other object as JSON. */
  body?: object;
}

export interface HttpResponse<Body = unknown> {
  status: number;
  /** The JSON body of a 2xx response. */
  body?: Body;
  /** The `code` of a refusal. */
  errorCode?: string;
}

async function encodeBody(body: object) {
  if (!(body instanceof FormData)) {
    return { contentType: "application/json", content: Buffer.from(JSON.stringify(body)) };
  }
  const encoded = new Response(body);
  return {
    contentType: String(encoded.headers.get("content-type")),
    content: Buffer.from(await encoded.arrayBuffer()),
  };
}

/** Uses node:http, because `fetch` would take CPU time from the servers under test. */
export async function sendHttpRequest<Body>(
  url: string,
  { method, headers, body }: HttpRequest,
): Promise<HttpResponse<Body>> {
  const encoded = body && (await encodeBody(body));
  const response = await new Promise<IncomingMessage>((resolve, reject) => {
    const outgoing = request(url, { method, headers, timeout: REQUEST_TIMEOUT_MS }, resolve);
    outgoing.on("error", reject);
    outgoing.on("timeout", () => outgoing.destroy(new Error("Request timed out")));
    if (encoded) {
      outgoing.setHeader("content-type", encoded.contentType);
      outgoing.setHeader("content-length", encoded.content.length);
    }
    outgoing.end(encoded?.content);
  });

  const { statusCode: status = 0 } = response;
  const responseText = await text(response);
  if (!response.headers["content-type"]?.startsWith("application/json")) return { status };
  const parsed = JSON.parse(responseText);
  return status < 300 ? { status, body: parsed } : { status, errorCode: parsed.code };
}
