import { useState } from "react";

import type { BookingDetail, Shoot } from "@dailies/api/types.gen";
import { formatExpiry, summariseDates } from "@dailies/rules/date-format";
import { formatMoney, formatRate } from "@dailies/rules/money";
import { getGradeName } from "@dailies/rules/roles";
import { formatList } from "@dailies/rules/text";

import { getErrorMessage } from "../http/api-error";
import { useIsOnline } from "../http/use-is-online";
import { buildCombinedTable } from "../payments/price-lines";
import { CAPTURING_LABEL } from "../pencils/labels";
import { useNow, useToday } from "../time/hooks";
import { buildGridRow, type CrewLine, type GridRow } from "./grid";
import { describeLineRank } from "./grid-labels";
import { dropConflicts, isPayable, selectFirstChoices } from "./payment-selection";

export const NO_HOLDS = {
  title: "No holds to pay for",
  description: "A pencil can be paid once the crew member accepts it.",
};

export function describePaymentChoice({ roles }: Shoot): string {
  const lines = roles.flatMap((role) => buildGridRow(role).lines);
  const choice = lines.some((line) => line.isBackup && line.state === "held")
    ? "Tick a backup to book them instead of your first choice."
    : "Untick anyone you want to pay for later.";
  return `${choice} Once a role is full, its other pencils are released.`;
}

export const SHOOT_PAYMENT_NOTE =
  "You enter your card once, and each booking has its own payment and invoices. If a hold ends before you pay, you aren’t charged for it.";

/** Example: "3 × £480 + £225 kit + £166.50 commission". */
function describePrice({ pencil, vatPence, commissionPence }: BookingDetail): string {
  const parts = [`${pencil.dates.length} × ${formatRate(pencil.dayRatePence)}`];
  if (pencil.kitPence > 0) parts.push(`${formatRate(pencil.kitPence)} kit`);
  if (vatPence > 0) parts.push(`${formatRate(vatPence)} VAT`);
  return [...parts, `${formatRate(commissionPence)} commission`].join(" + ");
}

function describeProblems(lostNames: string[], paymentError: Error | null): string | null {
  const problems = paymentError ? [getErrorMessage(paymentError)] : [];
  if (lostNames.length > 0) {
    problems.push(
      `${formatList(lostNames)} can no longer be booked, and will not be charged. You can still pay for the rest.`,
    );
  }
  return problems.join(" ") || null;
}

/** The holds to pay for. Only the payer adds to the selection, so a refetch never adds a charge. */
export function useShootPayment({ roles }: Shoot, bookings: BookingDetail[]) {
  const today = useToday();
  const now = useNow();
  const isOnline = useIsOnline();
  const [chosen, setChosen] = useState(() => selectFirstChoices(bookings, roles));
  const chosenIds = new Set(chosen.map((booking) => booking.id));
  const selected = bookings.filter((booking) => chosenIds.has(booking.id) && isPayable(booking));
  const securedPencilIds = new Set(
    roles
      .flatMap((role) => role.pencils)
      .filter((pencil) => pencil.status === "booked" || pencil.isCapturing)
      .map((pencil) => pencil.id),
  );
  const lostNames = chosen
    .filter(
      ({ id, pencilId }) =>
        !securedPencilIds.has(pencilId) && !selected.some((booking) => booking.id === id),
    )
    .map((booking) => booking.pencil.crew.displayName);
  const table = buildCombinedTable(selected);

  function toOption(line: CrewLine, row: GridRow) {
    const booking = bookings.find(({ pencilId }) => pencilId === line.pencil?.id);
    if (!booking) return [];
    const { pencil, paymentProblem } = booking;
    const others = selected.filter(({ id }) => id !== booking.id);
    return {
      pencil,
      label: `Pay for ${pencil.crew.displayName}`,
      caption: [
        describeLineRank(line, row),
        summariseDates(pencil.dates, today),
        `held until ${formatExpiry(new Date(pencil.expiresAt), now)}`,
      ]
        .filter(Boolean)
        .join(" · "),
      priceDetail: describePrice(booking),
      total: formatMoney(booking.totalPence),
      problem: pencil.isCapturing ? CAPTURING_LABEL : paymentProblem?.message,
      isSelected: selected.includes(booking),
      // Selecting a backup deselects the first choice for its place, and the reverse.
      setSelected: (isSelected: boolean) =>
        setChosen(isSelected ? dropConflicts([booking, ...others], roles) : others),
    };
  }

  return {
    groups: roles
      .map((role) => buildGridRow(role))
      .map((row) => ({
        jobId: row.role.id,
        title: getGradeName(row.role.grade),
        options: row.lines.flatMap((line) => toOption(line, row)),
      }))
      .filter((group) => group.options.length > 0),
    getNotice: (paymentError: Error | null) => describeProblems(lostNames, paymentError),
    table,
    checkoutInput: {
      bookingIds: selected.map((booking) => booking.id),
      expectedTotalPence: table.totalPence,
    },
    payLabel: `Pay ${formatMoney(table.totalPence)}`,
    canPay: isOnline && selected.length > 0,
  };
}

export type HoldOption = ReturnType<typeof useShootPayment>["groups"][number]["options"][number];
