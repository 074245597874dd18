import { StatusTag } from "@/components/ui/status-tag";
import { getCallStatusTag } from "@dailies/client/call-sheets/labels";
import type { CallStatus } from "@dailies/rules/call-sheets";

export function CallStatusTag({ status }: { status: CallStatus }) {
  const { label, tone } = getCallStatusTag(status);
  return <StatusTag tone={tone}>{label}</StatusTag>;
}
