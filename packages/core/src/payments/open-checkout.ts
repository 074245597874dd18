import type { CheckoutInput } from "@dailies/api/payments";
import { listCompanyBookingsByIds, updateBooking } from "@dailies/db/queries/bookings";
import { lockDiaries } from "@dailies/db/queries/locks";
import { insertCheckout, insertPayment } from "@dailies/db/queries/payments";
import { listPayoutAccountIds } from "@dailies/db/queries/payouts";
import { getPencilRow, type PencilRow } from "@dailies/db/queries/pencils";
import { buildScreenUrl } from "@dailies/rules/links";
import { formatMoney } from "@dailies/rules/money";
import { PAYMENT_FAILURE_MESSAGES } from "@dailies/rules/payments";
import { getPencilStatus } from "@dailies/rules/pencils";
import { calculatePayeePence } from "@dailies/rules/pricing";

import { requireCompanyId } from "../access";
import { findPaymentFailure } from "../bookings/payability";
import type { ActorContext } from "../context";
import { appendHistory } from "../history/history";
import { refreshPayoutAccounts } from "../payouts/refresh";
import { requestPayoutSetup } from "../payouts/request-setup";
import { assertNotCapturing, assertTransitionAllowed } from "../pencils/transition";
import type { ProviderCheckoutRequest } from "../ports/payment-provider";
import { ConflictError, NotFoundError, Refusal } from "../refusal";
import { runTransaction } from "../transaction";
import { loadQuote, type Quote } from "./quote";
import { callProvider, requireProvider } from "./require-provider";
import { voidOpenPayment } from "./transition";

/** Returns its refusal instead of throwing it, because the reminder or the new prices must commit. */
async function quoteBookings(
  tx: ActorContext,
  companyId: string,
  input: CheckoutInput,
): Promise<Quote[] | Refusal> {
  const quotes: Quote[] = [];
  const quotedPencils: PencilRow[] = [];
  for (const booking of await listCompanyBookingsByIds(tx.db, companyId, input.bookingIds)) {
    const storedPencil = await getPencilRow(tx.db, booking.pencilId);
    const pencil = { ...storedPencil, status: getPencilStatus(storedPencil, tx.clock.now()) };
    assertTransitionAllowed(pencil, "book");
    assertNotCapturing(pencil);
    const failure = await findPaymentFailure(tx, pencil, quotedPencils);
    if (failure === "payouts_incomplete") await requestPayoutSetup(tx, pencil);
    if (failure) return new ConflictError(failure, PAYMENT_FAILURE_MESSAGES[failure]);
    quotes.push(await loadQuote(tx, booking, pencil));
    quotedPencils.push(pencil);
  }

  const changedQuotes = quotes.filter(
    ({ booking, price }) => booking.totalPence !== price.totalPence,
  );
  for (const { booking, price } of changedQuotes) await updateBooking(tx.db, booking.id, price);
  const totalPence = quotes.reduce((sum, quote) => sum + quote.price.totalPence, 0);
  const isTotalAsShown =
    input.expectedTotalPence === undefined
      ? changedQuotes.length === 0
      : input.expectedTotalPence === totalPence;
  if (isTotalAsShown) return quotes;
  return new ConflictError(
    "total_changed",
    `The total has changed to ${formatMoney(totalPence)}. Check it, then pay again.`,
  );
}

async function storeCheckout(
  tx: ActorContext,
  companyId: string,
  quotes: Quote[],
): Promise<Omit<ProviderCheckoutRequest, "returnUrl">> {
  const now = tx.clock.now();
  const checkout = await insertCheckout(tx.db, {
    companyId,
    payerUserId: tx.actor.userId,
    createdAt: now,
  });
  const payments: ProviderCheckoutRequest["payments"] = [];
  for (const { booking, price, parties, description, payoutAccountId } of quotes) {
    await voidOpenPayment(tx, booking.id);
    const payment = await insertPayment(tx.db, {
      ...price,
      parties,
      checkoutId: checkout.id,
      bookingId: booking.id,
      status: "open",
      statusChangedAt: now,
    });
    await appendHistory(tx, booking.pencilId, "payment.open", tx.actor.userId);
    payments.push({
      id: payment.id,
      bookingId: booking.id,
      description,
      payoutAccountId,
      payeePence: calculatePayeePence(price),
      feePence: price.commissionPence,
    });
  }
  return { id: checkout.id, payments };
}

/** Commits a checkout with frozen amounts, then requests the provider's card page. */
export async function openCheckout(
  context: ActorContext,
  input: CheckoutInput,
): Promise<{ id: string; url: string }> {
  const companyId = requireCompanyId(context.actor);
  const bookings = await listCompanyBookingsByIds(context.db, companyId, input.bookingIds);
  if (bookings.length < new Set(input.bookingIds).size) throw new NotFoundError("booking");
  requireProvider(context);
  const crewUserIds = bookings.map((booking) => booking.crewUserId);
  // The stored readiness is stale if the provider's callback was lost.
  await refreshPayoutAccounts(context, await listPayoutAccountIds(context.db, crewUserIds));

  const checkout = await runTransaction(context, async (tx) => {
    await lockDiaries(tx.db, { jobIds: bookings.map((booking) => booking.jobId), crewUserIds });
    const quotes = await quoteBookings(tx, companyId, input);
    return quotes instanceof Refusal ? quotes : storeCheckout(tx, companyId, quotes);
  });
  if (checkout instanceof Refusal) throw checkout;

  const returnUrl = buildScreenUrl(
    context.settings.publicUrl,
    input.client,
    `/checkouts/${checkout.id}`,
  );
  const { url } = await callProvider(context, (provider) =>
    provider.openCheckout({ ...checkout, returnUrl }),
  );
  return { id: checkout.id, url };
}
