import type { CheckoutInput } from "@dailies/api/payments";
import { listCompanyBookingsByIds, updateBooking } from "@dailies/db/queries/bookings";
import { lockDiaries } from "@dailies/db/queries/locks";
import { insertCheckout, insertPayment } from "@dailies/db/queries/payments";
import { getPencilRow } from "@dailies/db/queries/pencils";
import { buildScreenUrl } from "@dailies/rules/links";
import { formatMoney } from "@dailies/rules/money";
import { PAYMENT_FAILURE_MESSAGES } from "@dailies/rules/payments";
import { calculatePayeePence } from "@dailies/rules/pricing";

import { requireCompanyId } from "../access";
import { findPaymentFailure } from "../bookings/payability";
import type { ActorContext } from "../context";
import { appendHistory } from "../history/history";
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
  const unlocked = await listCompanyBookingsByIds(tx.db, companyId, input.bookingIds);
  if (unlocked.length < new Set(input.bookingIds).size) throw new NotFoundError("booking");
  requireProvider(tx);
  await lockDiaries(tx.db, {
    jobIds: unlocked.map((booking) => booking.jobId),
    crewUserIds: unlocked.map((booking) => booking.crewUserId),
  });

  const quotes: Quote[] = [];
  for (const booking of await listCompanyBookingsByIds(tx.db, companyId, input.bookingIds)) {
    const pencil = await getPencilRow(tx.db, booking.pencilId);
    assertTransitionAllowed(pencil, "book");
    assertNotCapturing(pencil);
    const failure = await findPaymentFailure(tx, pencil);
    if (failure === "payouts_incomplete") await requestPayoutSetup(tx, pencil);
    if (failure) return new ConflictError(failure, PAYMENT_FAILURE_MESSAGES[failure]);
    quotes.push(await loadQuote(tx, booking, pencil));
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
  const checkout = await runTransaction(context, async (tx) => {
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
