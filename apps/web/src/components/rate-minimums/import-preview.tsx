import { IconAlertCircle } from "@tabler/icons-react";
import { toast } from "sonner";

import { Button } from "@/components/ui/button";
import { CardList } from "@/components/ui/card";
import { DialogActions } from "@/components/ui/dialog";
import { ExpandableList } from "@/components/ui/expandable-list";
import { Notice } from "@/components/ui/notice";
import { StatusTag } from "@/components/ui/status-tag";
import type { RateCardPreview, RateMinimum } from "@dailies/api/types.gen";
import { useImportRateMinimums } from "@dailies/client/rate-minimums/mutations";
import { describeChange, getMinimumKey } from "@dailies/client/rate-minimums/schedule";
import { useToday } from "@dailies/client/time/hooks";
import { formatFullDate } from "@dailies/rules/date-format";
import { formatRate } from "@dailies/rules/money";
import { getDepartmentName, getGradeName } from "@dailies/rules/roles";
import { formatCount } from "@dailies/rules/text";

interface ImportPreviewProps {
  preview: RateCardPreview;
  schedule: RateMinimum[];
  onBack: () => void;
  onDone: () => void;
}

function ProblemList({ problems }: Pick<RateCardPreview, "problems">) {
  return (
    <Notice tone="danger" icon={IconAlertCircle}>
      <p className="font-semibold">{formatCount(problems.length, "row")} will be left out</p>
      <ExpandableList items={problems} initialCount={5}>
        {({ line, message }) => (
          <p key={line} className="mt-1">
            Line {line}: {message}
          </p>
        )}
      </ExpandableList>
    </Notice>
  );
}

export function ImportPreview({ preview, schedule, onBack, onDone }: ImportPreviewProps) {
  const today = useToday();
  const rows = preview.rows.map((minimum) => ({
    minimum,
    ...describeChange(minimum, schedule, today),
  }));
  const changes = rows.filter((row) => row.isChange).map((row) => row.minimum);
  const importMinimums = useImportRateMinimums((rowCount) => {
    toast.success(`${formatCount(rowCount, "minimum")} imported`);
    onDone();
  });

  return (
    <div className="flex flex-col gap-4">
      {preview.problems.length > 0 && <ProblemList problems={preview.problems} />}
      {preview.dateNote && <Notice>{preview.dateNote}</Notice>}
      {rows.length > 0 && (
        <CardList aria-label="Minimums on the card">
          {rows.map(({ minimum, label, tone }) => (
            <li key={getMinimumKey(minimum)} className="flex items-center gap-3 px-4 py-2">
              <div className="min-w-0 flex-1">
                <p className="font-semibold">{getGradeName(minimum.grade)}</p>
                <p className="text-muted text-[0.8125rem]">
                  {getDepartmentName(minimum.department)} · from{" "}
                  {formatFullDate(minimum.effectiveFrom)}
                </p>
              </div>
              <div className="flex flex-col-reverse items-end gap-x-3 gap-y-0.5 sm:flex-row sm:items-center">
                <StatusTag tone={tone}>{label}</StatusTag>
                <span className="min-w-15 text-right font-semibold tabular-nums">
                  {formatRate(minimum.minDayRatePence)}
                </span>
              </div>
            </li>
          ))}
        </CardList>
      )}
      <DialogActions>
        <Button onClick={onBack}>Choose another file</Button>
        <Button
          variant="primary"
          disabled={changes.length === 0}
          isPending={importMinimums.isPending}
          onClick={() => importMinimums.mutate(changes)}
        >
          {changes.length > 0
            ? `Import ${formatCount(changes.length, "minimum")}`
            : "Nothing to import"}
        </Button>
      </DialogActions>
    </div>
  );
}
