import { formatCount } from "@dailies/rules/text";

import { getRemoveLabel } from "../common-labels";
import { isPencilActive } from "../pencils/actions";
import type { Crewing } from "./crewing";
import type { CrewLine, DraftOffer, GridRow } from "./grid";
import { findPencilAlert } from "./grid-labels";

function getLinePath({ pencil, crew, state }: CrewLine): string {
  if (!pencil) return `/crew/${crew.userId}`;
  return state === "booked" ? `/bookings/${pencil.bookingId}` : `/pencils/${pencil.id}`;
}

function getDraftControls(draft: DraftOffer, { offers, kitEditor }: Crewing) {
  const { crew, kitIndexes } = draft;
  const kitText = kitIndexes.length > 0 ? formatCount(kitIndexes.length, "kit item") : "Add kit";

  return {
    removeLabel: getRemoveLabel(crew.displayName),
    removeDraft: () => offers.removeDraft(draft),
    hasKit: crew.kit.length > 0,
    kitText,
    kitLabel: `${kitText} from ${crew.displayName}`,
    editKit: () => kitEditor.openEditor(draft),
  };
}

/** Returns the link and controls of `line`: `selection` for a pencil, `draft` for an unsent one. */
export function getLineControls(line: CrewLine, { role }: GridRow, crewing: Crewing) {
  const { offers, releases } = crewing;
  const { crew, pencil, state } = line;
  const activePencil = pencil && isPencilActive(pencil) ? pencil : null;
  const draft = state === "chosen" ? offers.findDraft(role.id, crew.userId) : undefined;

  return {
    path: getLinePath(line),
    openPencil: state === "booked" ? null : pencil,
    alert: activePencil && findPencilAlert(activePencil),
    selection: activePencil && {
      label: `Select ${crew.displayName}`,
      value: releases.pencilIds.includes(activePencil.id),
      onChange: (isSelected: boolean) => releases.setSelected(activePencil.id, isSelected),
    },
    draft: draft && getDraftControls(draft, crewing),
  };
}
