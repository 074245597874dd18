import { Hono } from "hono";
import * as z from "zod";

import { NotFoundError } from "@dailies/core/refusal";
import type { Database } from "@dailies/db/client";

import { deliverCallbacks } from "./callbacks";
import { cancelCardEntry, submitCard } from "./checkouts";
import type { PageResult, SandboxContext } from "./context";
import { createErrorHandler } from "./errors";
import { listLedgerEntries } from "./payments";
import { completeOnboarding, getOnboardingLink } from "./payout-accounts";
import { TEST_CARD_NAMES } from "./test-cards";

const PAGE_PATH_PATTERN = /\/(checkout|onboarding)\/([\w-]+)$/;
const DELIVERY_COUNTS = { never: 0, once: 1, twice: 2 };

const PageCompletion = z.object({
  url: z.url(),
  outcome: z.enum(["success", "declined", "cancelled"]),
  callback: z.enum(["once", "twice", "never"]).default("once"),
  /** The test card that a `success` on a checkout page enters. */
  card: z.enum(TEST_CARD_NAMES).exclude(["declined"]).default("success"),
});
export type PageCompletion = z.input<typeof PageCompletion>;

async function completePage(
  db: Database,
  { url, outcome, card }: z.output<typeof PageCompletion>,
): Promise<PageResult> {
  const [, pageKind, pageId] = PAGE_PATH_PATTERN.exec(new URL(url).pathname) ?? [];
  if (pageId === undefined) throw new NotFoundError("provider page");

  if (pageKind === "onboarding") {
    if (outcome === "success") return completeOnboarding(db, pageId);
    const { returnUrl } = await getOnboardingLink(db, pageId);
    return { returnUrl, callbacks: [] };
  }
  if (outcome === "cancelled") return cancelCardEntry(db, pageId);
  return submitCard(db, pageId, outcome === "success" ? card : "declined");
}

/** Routes outside the protocol, with which a test submits a page and reads the ledger. */
export function createControlRoutes(context: SandboxContext) {
  return new Hono()
    .post("/complete", async (c) => {
      const completion = PageCompletion.parse(await c.req.json());
      const { returnUrl, callbacks } = await completePage(context.db, completion);
      for (let count = 0; count < DELIVERY_COUNTS[completion.callback]; count++) {
        await deliverCallbacks(context, callbacks);
      }
      return c.json({ returnUrl });
    })
    .get("/payments", async (c) =>
      c.json({ items: await listLedgerEntries(context), nextCursor: null }),
    )
    .onError(createErrorHandler(context.logger));
}
