import type { Block } from "@dailies/api/types.gen";
import { formatFullDate } from "@dailies/rules/date-format";
import { toLondonDate } from "@dailies/rules/london-time";

export const BLOCK_LABELS = {
  summary:
    "Blocking stops messages, pencils and applications both ways. The other side isn’t told, and paid bookings stand.",
  unblock: "Unblock",
};

export const NO_BLOCKS = {
  title: "You haven’t blocked anyone",
  description: "You can block someone from their profile, their job or your conversation.",
};

export function getBlockConfirmation(name: string, isCrew: boolean) {
  const scope = isCrew
    ? "Nobody at this company will be able to find, message or pencil you, and its jobs will leave your feed."
    : "Nobody at your company will be able to find, message or pencil them, and they will not be able to apply.";
  return {
    title: `Block ${name}?`,
    description: `${scope} Open pencils and applications end; paid bookings stand. They are not told of the block.`,
    confirmLabel: "Block",
  };
}

export function describeBlock({ createdAt }: Block): string {
  return `Since ${formatFullDate(toLondonDate(new Date(createdAt)))}`;
}

export function getUnblockLabel({ name }: Block): string {
  return `${BLOCK_LABELS.unblock} ${name}`;
}
