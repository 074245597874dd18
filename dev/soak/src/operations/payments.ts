import type { PageCompletion } from "@dailies/dev-server/sandbox/control-routes";

import { sendHttpRequest } from "../cluster/http";
import { callApi } from "../market/accounts";
import type { Market } from "../market/market";
import { completeOnboarding } from "../market/population";
import { defineRequest, type Operation, type OperationInput } from "./operation";
import { selectBookings, selectPencils, selectRecent } from "./subjects";

const UNUSUAL_CARD_ENTRIES: Omit<PageCompletion, "url">[] = [
  { outcome: "declined" },
  { outcome: "cancelled" },
  { outcome: "success", card: "capture_refused" },
  { outcome: "success", card: "refund_refused" },
  { outcome: "success", card: "refund_pending" },
];

/** `ids` holds the open checkouts that compete for the same crew member or job, with its own. */
function selectCheckouts(paymentCondition?: string): string {
  const columns = `checkout_id as id,
    (select company_id from bookings where id = booking_id) as "companyId",
    array(
      select competing_payments.checkout_id from bookings
      join bookings competing_bookings on competing_bookings.job_id = bookings.job_id or competing_bookings.crew_user_id = bookings.crew_user_id
      join payments competing_payments on competing_payments.booking_id = competing_bookings.id and competing_payments.status = 'open'
      where bookings.id = payments.booking_id
    ) as ids`;
  return selectRecent("payments", columns, paymentCondition);
}

function submitCard({ cluster: { provider }, random }: Market, checkoutId: string) {
  const entry = random.drawBoolean(0.3)
    ? random.pickItem(UNUSUAL_CARD_ENTRIES)
    : { outcome: "success" };
  const body = { ...entry, url: `${provider.url}/checkout/${checkoutId}` };
  return sendHttpRequest(`${provider.url}/complete`, { method: "POST", body });
}

async function submitCompetingCards({ market, id, ids }: OperationInput) {
  const competingIds = ids.filter((checkoutId) => checkoutId !== id);
  const [response] = await Promise.all([
    submitCard(market, id),
    ...competingIds.map((checkoutId) => submitCard(market, checkoutId)),
  ]);
  return response;
}

async function submitCardAndReturn({ market, account, id }: OperationInput) {
  const [response] = await Promise.all([
    submitCard(market, id),
    callApi(market, account, `POST /checkouts/${id}/settle`),
  ]);
  return response;
}

const OPEN_CHECKOUTS = selectCheckouts("status = 'open'");
const HAS_NO_OPEN_PAYMENT =
  "not exists (select from payments where booking_id = bookings.id and status = 'open')";

export const paymentOperations: Operation[] = [
  {
    name: "POST /payouts/onboarding",
    weight: 10,
    actor: "crew",
    subject: selectBookings(
      `crew_user_id in (select user_id from crew_profiles where is_listed
        except select crew_user_id from payout_accounts where payouts_enabled)`,
    ),
    run: ({ market, account }) => completeOnboarding(market, account),
  },
  defineRequest("POST /bookings", {
    weight: 70,
    actor: "production",
    subject: selectPencils(
      "status = 'held' and not exists (select from bookings where pencil_id = pencils.id)",
    ),
    body: ({ id }) => ({ pencilId: id }),
  }),
  defineRequest("POST /checkouts", {
    weight: 70,
    actor: "production",
    subject: selectBookings(`status = 'awaiting_payment' and ${HAS_NO_OPEN_PAYMENT}`),
    body: ({ id }) => ({ bookingIds: [id] }),
  }),
  defineRequest("POST /checkouts", {
    weight: 6,
    actor: "production",
    subject: selectBookings(),
    body: ({ id }) => ({ bookingIds: [id] }),
  }),
  {
    name: "Pay at the same time as every competing checkout",
    weight: 20,
    actor: "production",
    subject: OPEN_CHECKOUTS,
    run: submitCompetingCards,
  },
  {
    name: "Pay and return at the same time",
    weight: 20,
    actor: "production",
    subject: OPEN_CHECKOUTS,
    run: submitCardAndReturn,
  },
  {
    name: "Pay in an old tab",
    weight: 5,
    actor: "production",
    subject: selectCheckouts("status <> 'open'"),
    run: ({ market, id }) => submitCard(market, id),
  },
  defineRequest("POST /checkouts/{id}/settle", {
    weight: 10,
    actor: "production",
    subject: selectCheckouts(),
  }),
];
