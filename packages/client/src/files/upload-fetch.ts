import { SERVER_TIME_HEADER } from "@dailies/api/http";

import type { Fetch } from "../http/timeout";

function toResponse(xhr: XMLHttpRequest): Response {
  const serverTime = xhr.getResponseHeader(SERVER_TIME_HEADER);
  return new Response(xhr.responseText, {
    status: xhr.status,
    headers: serverTime === null ? {} : { [SERVER_TIME_HEADER]: serverTime },
  });
}

/**
 * Builds a `Fetch` that sends `body` by XMLHttpRequest. Unlike `fetch`, it reports upload progress
 * and, on a phone, streams a form part from its `uri`.
 */
export function createUploadFetch(body: FormData, onProgress: (percent: number) => void): Fetch {
  return (request, { signal }) =>
    new Promise((resolve, reject) => {
      const xhr = new XMLHttpRequest();
      xhr.open(request.method, request.url);
      const authorization = request.headers.get("authorization");
      if (authorization !== null) xhr.setRequestHeader("authorization", authorization);

      xhr.upload.addEventListener("progress", ({ loaded, total }) => {
        if (total > 0) onProgress(Math.round((loaded / total) * 100));
      });
      xhr.addEventListener("loadend", () => {
        if (xhr.status === 0) reject(new Error(`No response to the upload to ${request.url}.`));
        else resolve(toResponse(xhr));
      });
      signal.addEventListener("abort", () => xhr.abort());
      xhr.send(body);
    });
}
