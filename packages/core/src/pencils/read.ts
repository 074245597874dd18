import type { Page } from "@dailies/api/paging";
import type { HoldSummary, Pencil, PencilDetail, PencilQuery } from "@dailies/api/pencils";
import {
  findFirstExpiringHold,
  findPencilView,
  listPencilViews,
  type PencilView,
} from "@dailies/db/queries/pencils";
import { getPencilStatus } from "@dailies/rules/pencils";
import { calculateKitPence, calculatePrice, pickPrice } from "@dailies/rules/pricing";

import { requireCompanyId, requireParty, requireReadable } from "../access";
import type { ActorContext } from "../context";
import { listHistory } from "../history/history";
import { mapPage } from "../paging";

export function toPencil({ booking, ...view }: PencilView, now: Date): Pencil {
  const isPriceFrozen = view.isCapturing || view.status === "booked";
  return {
    ...view,
    status: getPencilStatus(view, now),
    kitPence: calculateKitPence(view),
    price:
      booking && isPriceFrozen
        ? pickPrice(booking)
        : calculatePrice(view, { isVatRegistered: view.isVatRegistered }),
    bookingId: booking?.id ?? null,
    isRefunded: booking?.status === "refunded",
  };
}

export async function getPencil(context: ActorContext, pencilId: string): Promise<PencilDetail> {
  const now = context.clock.now();
  const view = requireReadable(
    context.actor,
    await findPencilView(context.db, { pencilId }, now),
    "pencil",
  );
  return { ...toPencil(view, now), history: await listHistory(context, view) };
}

export async function listPencils(
  { db, actor, clock }: ActorContext,
  query: PencilQuery,
): Promise<Page<Pencil>> {
  const now = clock.now();
  return mapPage(await listPencilViews(db, requireParty(actor), query, now), (view) =>
    toPencil(view, now),
  );
}

export async function getHoldSummary({ db, actor, clock }: ActorContext): Promise<HoldSummary> {
  const hold = await findFirstExpiringHold(db, requireCompanyId(actor), clock.now());
  if (!hold) return { holdCount: 0, firstToExpire: null };
  const { holdCount, ...firstToExpire } = hold;
  return { holdCount, firstToExpire };
}
