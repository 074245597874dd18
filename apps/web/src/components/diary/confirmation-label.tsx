import { useConfirmationLabel } from "@dailies/client/diary/confirmation";

export function ConfirmationLabel({ confirmedAt }: { confirmedAt: string }) {
  return <p className="text-muted w-full text-xs">{useConfirmationLabel(confirmedAt)}</p>;
}
