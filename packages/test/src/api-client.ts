import { API_BASE_PATH } from "@dailies/api/http";

export interface ApiResponse<Body = any> {
  status: number;
  /** Parsed JSON, a string for a text type, a Buffer for any other type, or undefined if empty. */
  body: Body;
  headers: Headers;
}

/** `path` is relative to /api/v1 unless it starts with /api/ or /dev/, or is an absolute URL. */
type SendRequest = <Body = any>(path: string, body?: unknown) => Promise<ApiResponse<Body>>;

export type ApiClient = Record<"get" | "post" | "put" | "patch" | "delete", SendRequest>;

async function readBody(response: Response): Promise<any> {
  const contentType = response.headers.get("content-type") ?? "";
  const bytes = Buffer.from(await response.arrayBuffer());
  if (bytes.length === 0) return undefined;
  if (contentType.startsWith("application/json")) return JSON.parse(bytes.toString());
  return contentType.startsWith("text/") ? bytes.toString() : bytes;
}

/** Sends a FormData body as multipart and any other body as JSON. */
export function createApiClient(
  serverUrl: string,
  headers: Record<string, string> = {},
): ApiClient {
  function bindMethod(method: string): SendRequest {
    return async (path, body) => {
      const isFullPath = /^(https?:|\/api\/|\/dev\/)/.test(path);
      const isJson = body !== undefined && !(body instanceof FormData);
      const response = await fetch(new URL(isFullPath ? path : API_BASE_PATH + path, serverUrl), {
        method,
        headers: isJson ? { "content-type": "application/json", ...headers } : headers,
        body: isJson ? JSON.stringify(body) : body,
        redirect: "manual",
      });
      return { status: response.status, body: await readBody(response), headers: response.headers };
    };
  }
  return {
    get: bindMethod("GET"),
    post: bindMethod("POST"),
    put: bindMethod("PUT"),
    patch: bindMethod("PATCH"),
    delete: bindMethod("DELETE"),
  };
}
