import { ApiError } from "./api-error";

export const REQUEST_TIMEOUT_MS = 15_000;

export type Fetch = (request: Request, init: { signal: AbortSignal }) => Promise<Response>;

/** Combines the signals with a listener, because Safari before 17.4 lacks `AbortSignal.any`. */
export async function fetchWithTimeout(fetch: Fetch, request: Request, timeoutMs: number) {
  const controller = new AbortController();
  const abortRequest = () => controller.abort();
  const timer = setTimeout(abortRequest, timeoutMs);
  request.signal.addEventListener("abort", abortRequest);
  try {
    return await fetch(request, { signal: controller.signal });
  } catch (error) {
    const hasTimedOut = controller.signal.aborted && !request.signal.aborted;
    if (!hasTimedOut) throw error;
    throw new ApiError(null, {
      code: "TIMEOUT",
      message: "This is taking longer than it should. Please try again.",
    });
  } finally {
    clearTimeout(timer);
  }
}
