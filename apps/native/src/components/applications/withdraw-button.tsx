import { ConfirmButton } from "@/components/ui/confirm-button";
import { APPLICATION_LABELS, WITHDRAW_CONFIRMATION } from "@dailies/client/applications/labels";
import { useWithdrawApplication } from "@dailies/client/applications/mutations";

export function WithdrawButton({ applicationId }: { applicationId: string }) {
  const withdraw = useWithdrawApplication(applicationId);
  return (
    <ConfirmButton
      label={APPLICATION_LABELS.withdraw}
      variant="secondary"
      size="small"
      confirmation={WITHDRAW_CONFIRMATION}
      isPending={withdraw.isPending}
      onConfirm={withdraw.mutate}
    />
  );
}
