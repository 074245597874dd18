import { IconBan } from "@tabler/icons-react";
import { useNavigate } from "@tanstack/react-router";

import { Button } from "@/components/ui/button";
import { ConfirmDialog } from "@/components/ui/confirm-dialog";
import { useSafetyActions, type SafetyTarget } from "@dailies/client/reports/safety-actions";

import { ReportDialog } from "./report-dialog";

export function SafetyActions(target: SafetyTarget) {
  const navigate = useNavigate();
  const { subject, block, blockLabel, confirmation } = useSafetyActions(target, () =>
    navigate({ to: "/blocked", replace: true }),
  );
  if (target.counterpart.isDeleted) return null;
  return (
    <div className="flex flex-wrap justify-center gap-1">
      <ReportDialog {...subject} />
      <ConfirmDialog
        {...confirmation}
        trigger={
          <Button variant="ghost" size="sm" icon={IconBan}>
            {blockLabel}
          </Button>
        }
        onConfirm={() => block.mutateAsync()}
      />
    </div>
  );
}
