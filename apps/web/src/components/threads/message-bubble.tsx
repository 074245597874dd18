import { ReportDialog } from "@/components/reports/report-dialog";
import { Button } from "@/components/ui/button";
import { FieldError } from "@/components/ui/field-error";
import { cn } from "@/lib/cn";
import { THREAD_LABELS } from "@dailies/client/threads/labels";
import type { MessageRow } from "@dailies/client/threads/message-rows";
import { useThreadsContext } from "@dailies/client/threads/provider";

export function MessageBubble({ row }: { row: MessageRow }) {
  const { outbox } = useThreadsContext();
  const { entry, isOwnSide } = row;
  return (
    <li className={cn("relative flex flex-col gap-1", isOwnSide ? "items-end" : "items-start")}>
      {row.dayLabel && <p className="eyebrow text-muted my-2 self-center">{row.dayLabel}</p>}
      <span className="sr-only">{row.senderName}:</span>
      <p
        dir="auto"
        className={cn(
          "max-w-[min(85%,32rem)] rounded-2xl border border-transparent px-3.5 py-2 text-[0.9375rem] whitespace-pre-wrap",
          isOwnSide ? "bg-primary-tint rounded-br-md" : "bg-raised rounded-bl-md",
          entry && "border-input border-dashed bg-transparent",
          entry?.failure && "border-danger",
        )}
      >
        {row.text}
      </p>
      {row.note && <p className="text-primary max-w-72 text-right text-xs">{row.note}</p>}
      {entry?.failure ? (
        <>
          <FieldError>{row.caption}</FieldError>
          <div className="flex gap-2">
            <Button variant="ghost" size="sm" onClick={() => outbox.discard(entry.clientId)}>
              {THREAD_LABELS.discard}
            </Button>
            <Button size="sm" onClick={() => outbox.enqueue(entry)}>
              {THREAD_LABELS.retry}
            </Button>
          </div>
        </>
      ) : (
        <div className="flex items-center">
          <p className="text-muted px-1 text-xs">{row.caption}</p>
          {row.messageId && !isOwnSide && (
            <ReportDialog
              isIconOnly
              subjectType="message"
              subjectId={row.messageId}
              className="-my-1 size-6 pointer-coarse:-my-3.5 [&_svg]:size-3.5"
            />
          )}
        </div>
      )}
    </li>
  );
}
