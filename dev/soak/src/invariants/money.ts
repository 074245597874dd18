import { type Invariants, selectDifferences } from "./invariant";

export const moneyInvariants = {
  "Every capture has exactly one paid or refunded booking, and the reverse": selectDifferences(
    `select id, "bookingId", status = 'refunded' as is_refunded from provider_payments
     where status in ('captured', 'refunded')`,
    "select payment_id, id, status = 'refunded' from bookings where status in ('paid', 'refunded')",
  ),

  "No authorisation is left open": `select id from provider_payments where status = 'authorised'`,

  "No payment is left half done": `
    select payments.id, payments.status from payments
    join bookings on bookings.id = booking_id join pencils on pencils.id = pencil_id
    where payments.status in ('capturing', 'voiding', 'refunding') or is_capturing
      or (payments.status = 'open' and bookings.status <> 'awaiting_payment')`,

  "Our ledger equals the provider's to the penny": selectDifferences(
    `select id, status, "payeePence", "feePence", "payeePence" + "feePence" as total from provider_payments
     where status in ('captured', 'refunded')`,
    `select id, status, subtotal_pence + vat_pence, commission_pence, total_pence from payments
     where status in ('captured', 'refunded')`,
  ),

  "Every charge is its pencil's days and kit, any VAT, and 10% commission": `
    select bookings.id from bookings
    join pencils on pencils.id = pencil_id join provider_payments on provider_payments.id = payment_id
    where subtotal_pence <> cardinality(dates) * (day_rate_pence + (
        select coalesce(sum((item ->> 'dailyHirePence')::int), 0) from jsonb_array_elements(kit) item))
      or vat_pence not in (0, round(subtotal_pence * 0.2))
      or "payeePence" <> subtotal_pence + vat_pence
      or "feePence" <> round(subtotal_pence * 0.1)
      or total_pence <> "payeePence" + "feePence"`,

  "Invoices equal each capture, and credit notes each refund": selectDifferences(
    `select "bookingId", kind, issuer, sign * pence as total from provider_payments,
       lateral (values ('crew', "payeePence"), ('operator', "feePence")) shares(issuer, pence),
       (values ('invoice', 1), ('credit_note', -1)) documents(kind, sign)
     where status = 'refunded' or (status = 'captured' and kind = 'invoice')`,
    "select booking_id, kind, issuer, total_pence from invoices",
  ),

  "Invoice numbers have no gap or repeat": selectDifferences(
    "select series_key, generate_series(1, last_sequence) as sequence from invoice_counters",
    "select series_key, substring(number from '\\d+$')::int from invoices",
  ),
} satisfies Invariants;
