import { MutationObserver, QueryObserver } from "@tanstack/react-query";
import { afterEach, beforeEach, describe, expect, onTestFinished, test, vi } from "vitest";

import { SERVER_TIME_HEADER } from "@dailies/api/http";

import { getAccountQuery } from "../src/accounts/queries";
import { getBookingsQuery } from "../src/bookings/queries";
import { getRollingCalendarQuery } from "../src/calendar/queries";
import { createClient } from "../src/client";
import { PROBE_INTERVAL_MS } from "../src/http/connection";
import type { Fetch } from "../src/http/timeout";
import type { OpenLiveTransport } from "../src/live/transport";
import { settleCheckout } from "../src/payments/checkouts";

const CONNECTION_DELAY_MS = 1000;
const REFUSAL = { code: "conflict", message: "That day is booked.", fields: { dates: "Booked." } };

function createFixture() {
  const fetch = vi.fn<Fetch>(async () => Response.json({}));
  const options = {
    getToken: vi.fn(() => "first-token"),
    onUnauthorized: vi.fn(),
    onMutationError: vi.fn(),
    openLiveTransport: vi.fn<OpenLiveTransport>(() => ({ send: vi.fn(), close: vi.fn() })),
  };
  const client = createClient({ baseUrl: "http://dailies.test", fetch, ...options });
  onTestFinished(client.dispose);

  return {
    ...options,
    fetch,
    client,
    respondOnce: (status: number) =>
      fetch.mockResolvedValueOnce(Response.json(REFUSAL, { status })),
    listMethods: () => fetch.mock.calls.map(([request]) => request.method),
    runMutation() {
      const mutationFn = () => client.http.PATCH("/me", { body: {} });
      return new MutationObserver(client.queryClient, { mutationFn }).mutate();
    },
    async mountQuery() {
      new QueryObserver(client.queryClient, getAccountQuery(client)).subscribe(() => {});
      client.live.open();
      await vi.advanceTimersByTimeAsync(CONNECTION_DELAY_MS);
      fetch.mockClear();
      const transport = options.openLiveTransport.mock.calls[0]![0];
      transport.onConnect();
      return transport;
    },
  };
}

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

describe("requests", () => {
  test("a checkout that cannot be settled offline is not reported as unchanged", async () => {
    const { client } = createFixture();
    client.connection.setOnline(false);
    await expect(settleCheckout(client, "checkout-id")).rejects.toThrow("no need to pay again");
  });

  test("a checkout that cannot be settled keeps the server error's status", async () => {
    const { client, respondOnce } = createFixture();
    respondOnce(500);
    await expect(settleCheckout(client, "checkout-id")).rejects.toMatchObject({ status: 500 });
  });

  test("a refusal rejects with its code, message and fields", async () => {
    const { client, respondOnce } = createFixture();
    respondOnce(409);
    await expect(client.http.GET("/me")).rejects.toMatchObject({ status: 409, ...REFUSAL });
  });

  test("a request times out after 15 seconds", async () => {
    const { client, fetch } = createFixture();
    fetch.mockImplementation(
      (_request, { signal }) =>
        new Promise((_resolve, reject) => signal.addEventListener("abort", reject)),
    );
    const onError = vi.fn();
    client.http.GET("/me").catch(onError);

    await vi.advanceTimersByTimeAsync(14_999);
    expect(onError).not.toHaveBeenCalled();
    await vi.advanceTimersByTimeAsync(1);
    expect(onError.mock.calls).toMatchObject([[{ code: "TIMEOUT" }]]);
  });

  test.each([
    { status: 404, requestCount: 1 },
    { status: 500, requestCount: 2 },
  ])(
    "a query answered with $status is sent $requestCount time(s)",
    async ({ status, requestCount }) => {
      const { client, fetch, respondOnce } = createFixture();
      respondOnce(status);
      void client.queryClient.prefetchQuery(getAccountQuery(client));
      await vi.advanceTimersByTimeAsync(10_000);
      expect(fetch).toHaveBeenCalledTimes(requestCount);
    },
  );

  test("the clock runs on from the server's time", async () => {
    const { client, fetch } = createFixture();
    fetch.mockResolvedValueOnce(
      Response.json({}, { headers: { [SERVER_TIME_HEADER]: "2030-03-01T09:00:00Z" } }),
    );
    await client.http.GET("/me");
    vi.advanceTimersByTime(60_000);
    expect(client.clock.now()).toEqual(new Date("2030-03-01T09:01:00Z"));
  });

  test("bookings are listed by the server's date when the device's is wrong", async () => {
    const { client, fetch } = createFixture();
    fetch.mockImplementation(async () =>
      Response.json({}, { headers: { [SERVER_TIME_HEADER]: "2020-03-01T09:00:00Z" } }),
    );
    await client.queryClient.fetchInfiniteQuery(getBookingsQuery(client, "upcoming"));
    expect(fetch.mock.lastCall![0].url).toContain("endsFrom=2020-03-01");
  });

  test("the calendar starts from the server's date when the device's is wrong", async () => {
    const { client, fetch } = createFixture();
    fetch.mockImplementation(async () =>
      Response.json({ items: [] }, { headers: { [SERVER_TIME_HEADER]: "2020-03-01T09:00:00Z" } }),
    );
    await client.queryClient.fetchQuery(getRollingCalendarQuery(client));
    expect(fetch.mock.lastCall![0].url).toContain("from=2020-02-01");
  });
});

describe("sessions", () => {
  test("a 401 ends the session", async () => {
    const { client, respondOnce, onUnauthorized } = createFixture();
    respondOnce(401);
    await expect(client.http.GET("/me")).rejects.toThrow(REFUSAL.message);
    expect(onUnauthorized).toHaveBeenCalledOnce();
  });

  test("a 401 for a previous token leaves the current session", async () => {
    const { client, respondOnce, getToken, onUnauthorized } = createFixture();
    getToken.mockReturnValueOnce("previous-token");
    respondOnce(401);
    await expect(client.http.GET("/me")).rejects.toThrow(REFUSAL.message);
    expect(onUnauthorized).not.toHaveBeenCalled();
  });
});

describe("offline", () => {
  test("a network failure sets the offline state until a probe succeeds", async () => {
    const { client, fetch } = createFixture();
    fetch.mockRejectedValueOnce(new TypeError("Failed to fetch"));
    await expect(client.http.GET("/me")).rejects.toMatchObject({ code: "UNREACHABLE" });
    expect(client.connection.isOnline()).toBe(false);

    await vi.advanceTimersByTimeAsync(PROBE_INTERVAL_MS);
    expect(client.connection.isOnline()).toBe(true);
  });

  test("a response that arrives after the network is lost keeps the offline state", async () => {
    const { client, fetch } = createFixture();
    fetch.mockRejectedValue(new TypeError("Failed to fetch")).mockImplementationOnce(async () => {
      client.connection.setNetworkAvailable(false);
      return Response.json({}, { headers: { [SERVER_TIME_HEADER]: "2030-03-01T09:00:00Z" } });
    });
    await client.http.GET("/me");
    expect(client.connection.isOnline()).toBe(false);
  });

  test("a proxy's 502 page sets the offline state", async () => {
    const { client, fetch } = createFixture();
    fetch.mockResolvedValueOnce(new Response("Bad Gateway", { status: 502 }));
    await expect(client.http.GET("/me")).rejects.toMatchObject({ code: "UNREACHABLE" });
    expect(client.connection.isOnline()).toBe(false);
  });

  test("the socket reconnects as soon as the server is reachable", async () => {
    const { client, mountQuery, openLiveTransport } = createFixture();
    const reconnect = vi.fn();
    openLiveTransport.mockReturnValue({ send: vi.fn(), close: vi.fn(), reconnect });
    await mountQuery();

    client.connection.setNetworkAvailable(false);
    client.connection.setNetworkAvailable(true);

    await vi.waitFor(() => expect(reconnect).toHaveBeenCalledOnce());
  });

  test("a write fails at once and is not sent after reconnection", async () => {
    const { client, runMutation, listMethods, onMutationError } = createFixture();
    client.connection.setNetworkAvailable(false);
    await expect(runMutation()).rejects.toMatchObject({ code: "OFFLINE" });
    await vi.advanceTimersByTimeAsync(2 * PROBE_INTERVAL_MS);

    expect(onMutationError).toHaveBeenCalledWith(expect.stringContaining("offline"));
    expect(listMethods()).not.toContain("PATCH");
  });
});

describe("active queries are refetched", () => {
  test("before a successful mutation resolves", async () => {
    const { mountQuery, runMutation, listMethods } = createFixture();
    await mountQuery();
    await runMutation();
    expect(listMethods()).toEqual(["PATCH", "GET"]);
  });

  test("once for a mutation and its own live event", async () => {
    const { mountQuery, runMutation, listMethods } = createFixture();
    const transport = await mountQuery();
    const mutation = runMutation();
    transport.onEvent("data:update", {});
    await mutation;
    await vi.advanceTimersByTimeAsync(1000);
    expect(listMethods()).toEqual(["PATCH", "GET"]);
  });

  test("after a 409", async () => {
    const { mountQuery, respondOnce, runMutation, listMethods } = createFixture();
    await mountQuery();
    respondOnce(409);
    await expect(runMutation()).rejects.toThrow(REFUSAL.message);
    await vi.advanceTimersByTimeAsync(1000);
    expect(listMethods()).toEqual(["PATCH", "GET"]);
  });

  test("once for a burst of live events", async () => {
    const { mountQuery, listMethods } = createFixture();
    const transport = await mountQuery();
    transport.onEvent("pencil:update", {});
    transport.onEvent("data:update", {});
    await vi.advanceTimersByTimeAsync(1000);
    expect(listMethods()).toEqual(["GET"]);
  });

  test("when a live event arrives during their first fetch", async () => {
    const { client, fetch } = createFixture();
    fetch.mockImplementationOnce(async () => {
      client.scheduleRefresh();
      await new Promise((resolve) => setTimeout(resolve, 500));
      return Response.json({});
    });
    new QueryObserver(client.queryClient, getAccountQuery(client)).subscribe(() => {});
    await vi.advanceTimersByTimeAsync(1000);
    expect(fetch).toHaveBeenCalledTimes(2);
  });

  test("when the socket reconnects", async () => {
    const { mountQuery, listMethods } = createFixture();
    const transport = await mountQuery();
    transport.onConnect();
    await vi.advanceTimersByTimeAsync(1000);
    expect(listMethods()).toEqual(["GET"]);
  });
});

describe("the first connection", () => {
  test("refetches if the user had an event after the client started", async () => {
    const { mountQuery, listMethods } = createFixture();
    const transport = await mountQuery();
    transport.onEvent("connection:ready", { idleMs: CONNECTION_DELAY_MS - 1 });
    await vi.advanceTimersByTimeAsync(1000);
    expect(listMethods()).toEqual(["GET"]);
  });

  test("refetches nothing if the user's last event was earlier", async () => {
    const { mountQuery, listMethods } = createFixture();
    const transport = await mountQuery();
    transport.onEvent("connection:ready", { idleMs: CONNECTION_DELAY_MS + 1 });
    await vi.advanceTimersByTimeAsync(1000);
    expect(listMethods()).toEqual([]);
  });
});
