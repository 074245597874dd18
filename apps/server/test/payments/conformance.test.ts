import { randomUUID } from "node:crypto";

import { afterAll, beforeAll, describe, expect, test, vi } from "vitest";

import { ProviderRefusalError } from "@dailies/core/ports/payment-provider";
import { createPaymentProvider } from "@dailies/server/adapters/payment-provider";

import { startConformanceTarget } from "./conformance-target";

const target = await startConformanceTarget();
const provider = createPaymentProvider(target);
let payoutAccountId: string;

// A test submits at most two pages.
vi.setConfig({ testTimeout: 3 * target.pageTimeoutMs, hookTimeout: 3 * target.pageTimeoutMs });

beforeAll(async () => {
  ({ id: payoutAccountId } = await provider.createPayoutAccount(randomUUID()));
  const { url } = await provider.createOnboardingLink(payoutAccountId, target.returnUrl);
  await target.submitPage(url, "success", [payoutAccountId]);
});
afterAll(() => target.stop());

function buildCheckout(paymentIds: string[]) {
  return {
    id: randomUUID(),
    returnUrl: target.returnUrl,
    payments: paymentIds.map((id) => ({
      id,
      bookingId: randomUUID(),
      description: "Conformance test",
      payoutAccountId,
      payeePence: 33_335,
      feePence: 3_334,
    })),
  };
}

async function openPayment() {
  const id = randomUUID();
  return { id, ...(await provider.openCheckout(buildCheckout([id]))) };
}

async function authorisePayment() {
  const { id, url } = await openPayment();
  await target.submitPage(url, "success", [id]);
  return id;
}

async function capturePayment() {
  const id = await authorisePayment();
  await provider.capturePayment(id);
  return id;
}

test("an incorrect API key is an error and not a refusal", async () => {
  const unauthorised = createPaymentProvider({ url: target.url, apiKey: "incorrect" });

  await expect(unauthorised.voidPayment(randomUUID())).rejects.toThrow(/HTTP 40[13]/);
});

describe("payout accounts", () => {
  test("a new account cannot receive payouts", async () => {
    expect((await provider.createPayoutAccount(randomUUID())).payoutsEnabled).toBe(false);
  });

  test("concurrent requests for one crewUserId create one account", async () => {
    const crewUserId = randomUUID();

    const [first, second] = await Promise.all([
      provider.createPayoutAccount(crewUserId),
      provider.createPayoutAccount(crewUserId),
    ]);

    expect(second.id).toBe(first.id);
  });

  test("an onboarded account can receive payouts", async () => {
    expect((await provider.getPayoutAccount(payoutAccountId)).payoutsEnabled).toBe(true);
  });
});

describe("checkouts", () => {
  test("an unknown payment has no status", async () => {
    expect(await provider.getPaymentStatus(randomUUID())).toBeNull();
  });

  test("a new payment is pending", async () => {
    const { id } = await openPayment();

    expect(await provider.getPaymentStatus(id)).toBe("pending");
  });

  test("concurrent requests with one id open one page", async () => {
    const request = buildCheckout([randomUUID()]);

    const [first, second] = await Promise.all([
      provider.openCheckout(request),
      provider.openCheckout(request),
    ]);

    expect(second.url).toBe(first.url);
  });

  test("returnUrl can be a link to the app", async () => {
    const request = { ...buildCheckout([randomUUID()]), returnUrl: "dailies://checkouts/1" };

    expect(await provider.openCheckout(request)).toHaveProperty("url");
  });

  test.each(["declined", "cancelled"] as const)("a %s page still takes a card", async (outcome) => {
    const { id, url } = await openPayment();
    await target.submitPage(url, outcome, [id]);
    expect(await provider.getPaymentStatus(id)).toBe(outcome);

    await target.submitPage(url, "success", [id]);

    expect(await provider.getPaymentStatus(id)).toBe("authorised");
  });

  test("the payments of one card entry are captured and voided separately", async () => {
    const [capturedId, voidedId] = [randomUUID(), randomUUID()];
    const { url } = await provider.openCheckout(buildCheckout([capturedId, voidedId]));
    await target.submitPage(url, "success", [capturedId, voidedId]);

    expect(await provider.voidPayment(voidedId)).toBe("voided");
    expect(await provider.capturePayment(capturedId)).toBe("captured");
  });
});

describe("capture", () => {
  test("is idempotent", async () => {
    const id = await authorisePayment();

    expect(await provider.capturePayment(id)).toBe("captured");
    expect(await provider.capturePayment(id)).toBe("captured");
    expect(await provider.getPaymentStatus(id)).toBe("captured");
  });

  test("is refused before authorisation", async () => {
    const { id } = await openPayment();

    await expect(provider.capturePayment(id)).rejects.toBeInstanceOf(ProviderRefusalError);
  });

  test("is refused after a void", async () => {
    const id = await authorisePayment();
    await provider.voidPayment(id);

    await expect(provider.capturePayment(id)).rejects.toBeInstanceOf(ProviderRefusalError);
  });
});

describe("void", () => {
  test("is idempotent", async () => {
    const { id } = await openPayment();

    expect(await provider.voidPayment(id)).toBe("voided");
    expect(await provider.voidPayment(id)).toBe("voided");
  });

  test("excludes an unpaid payment from a later card entry", async () => {
    const [voidedId, otherId] = [randomUUID(), randomUUID()];
    const { url } = await provider.openCheckout(buildCheckout([voidedId, otherId]));
    await provider.voidPayment(voidedId);

    await target.submitPage(url, "success", [otherId]);

    expect(await provider.getPaymentStatus(voidedId)).toBe("voided");
  });

  test("bars an id whose checkout arrives later", async () => {
    const id = randomUUID();
    await provider.voidPayment(id);

    await provider.openCheckout(buildCheckout([id]));

    expect(await provider.getPaymentStatus(id)).toBe("voided");
  });

  test("is refused after a capture", async () => {
    const id = await capturePayment();

    await expect(provider.voidPayment(id)).rejects.toBeInstanceOf(ProviderRefusalError);
  });
});

describe("refund", () => {
  test("is idempotent", async () => {
    const id = await capturePayment();
    const expectedStatuses = ["refund_pending", "refunded"];

    expect(expectedStatuses).toContain(await provider.refundPayment(id));
    expect(expectedStatuses).toContain(await provider.refundPayment(id));
    expect(expectedStatuses).toContain(await provider.getPaymentStatus(id));
  });

  test("is refused before a capture", async () => {
    const { id } = await openPayment();

    await expect(provider.refundPayment(id)).rejects.toBeInstanceOf(ProviderRefusalError);
  });
});
