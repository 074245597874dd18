import { IconEyeOff } from "@tabler/icons-react";
import { toast } from "sonner";

import { PersonSummary } from "@/components/suspensions/person-summary";
import { SuspendDialog } from "@/components/suspensions/suspend-dialog";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { ConfirmDialog } from "@/components/ui/confirm-dialog";
import { ExpandableText } from "@/components/ui/expandable-text";
import { StatusTag } from "@/components/ui/status-tag";
import type { StaffReport } from "@dailies/api/types.gen";
import { useIsOnline } from "@dailies/client/http/use-is-online";
import { getHideConfirmation } from "@dailies/client/reports/labels";
import { useDecideReport } from "@dailies/client/reports/mutations";
import { formatInstant } from "@dailies/rules/date-format";
import { isContentType, REPORT_REASON_LABELS, REPORT_SUBJECT_LABELS } from "@dailies/rules/reports";

function ReportActions({ report }: { report: StaffReport }) {
  const isOnline = useIsOnline();
  const dismiss = useDecideReport(report.id, "dismiss", toast.success);
  const hide = useDecideReport(report.id, "hide", toast.success);
  const { subjectType, reportedPerson } = report;
  return (
    <div className="flex flex-wrap gap-2">
      {report.status === "open" && (
        <Button
          size="sm"
          disabled={!isOnline}
          isPending={dismiss.isPending}
          onClick={() => dismiss.mutate()}
        >
          Dismiss
        </Button>
      )}
      {isContentType(subjectType) && !report.isHidden && (
        <ConfirmDialog
          {...getHideConfirmation(subjectType)}
          trigger={
            <Button size="sm" icon={IconEyeOff}>
              Hide {subjectType}
            </Button>
          }
          onConfirm={() => hide.mutateAsync()}
        />
      )}
      {!reportedPerson.suspendedAt && !reportedPerson.isDeleted && (
        <SuspendDialog person={reportedPerson} reportId={report.id} />
      )}
    </div>
  );
}

export function ReportCard({ report, now }: { report: StaffReport; now: Date }) {
  return (
    <Card className="flex flex-col gap-4">
      <div className="flex flex-wrap items-center gap-x-3 gap-y-1">
        <StatusTag tone="primary">{REPORT_SUBJECT_LABELS[report.subjectType]}</StatusTag>
        <h2 className="grow text-base font-semibold">{REPORT_REASON_LABELS[report.reason]}</h2>
        {report.isHidden && <StatusTag>Hidden</StatusTag>}
        <p className="text-muted text-[0.8125rem]">
          {formatInstant(new Date(report.createdAt), now)}
        </p>
      </div>
      <div className="grid grid-cols-1 gap-4 md:grid-cols-[minmax(0,3fr)_minmax(0,2fr)]">
        <blockquote className="rounded-control bg-background self-start border px-3.5 py-3">
          {report.content === null ? (
            <span className="text-muted">Erased when the account was deleted.</span>
          ) : (
            <ExpandableText text={report.content} />
          )}
        </blockquote>
        <div>
          <p className="eyebrow text-muted mb-1">Reported by</p>
          <p className="font-semibold">{report.reporter.name}</p>
          <p className="text-muted text-[0.8125rem]">{report.reporter.email}</p>
          {report.details && <p className="mt-1.5 whitespace-pre-wrap">“{report.details}”</p>}
        </div>
      </div>
      <div className="flex flex-wrap items-center gap-3 border-t pt-4">
        <p className="eyebrow text-muted -mb-2 w-full">Reported account</p>
        <PersonSummary person={report.reportedPerson} />
        <ReportActions report={report} />
      </div>
    </Card>
  );
}
