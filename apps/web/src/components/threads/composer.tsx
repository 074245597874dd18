import { IconLock, IconSend2 } from "@tabler/icons-react";
import { type KeyboardEvent, useId, useRef } from "react";

import { Button } from "@/components/ui/button";
import { INPUT_CLASSES } from "@/components/ui/control-classes";
import { FieldError } from "@/components/ui/field-error";
import { cn } from "@/lib/cn";
import type { ThreadDetail } from "@dailies/api/types.gen";
import { useComposer } from "@dailies/client/threads/composer";
import { MASKING_HINT, THREAD_LABELS } from "@dailies/client/threads/labels";

export function Composer({ thread, onSend }: { thread: ThreadDetail; onSend: () => void }) {
  const { text, error, canSend, changeText, sendMessage } = useComposer(thread.id, onSend);
  const inputRef = useRef<HTMLTextAreaElement>(null);
  const descriptionId = useId();

  function handleKeyDown(event: KeyboardEvent): void {
    if (event.key !== "Enter" || event.shiftKey || event.nativeEvent.isComposing) return;
    event.preventDefault();
    sendMessage();
  }

  function handleClick(): void {
    sendMessage();
    inputRef.current?.focus();
  }

  return (
    <>
      <div className="flex items-end gap-2">
        <textarea
          ref={inputRef}
          aria-label={THREAD_LABELS.compose}
          aria-describedby={descriptionId}
          aria-invalid={error !== undefined}
          placeholder={THREAD_LABELS.compose}
          enterKeyHint="send"
          rows={1}
          value={text}
          onChange={(event) => changeText(event.target.value)}
          onKeyDown={handleKeyDown}
          className={cn(
            INPUT_CLASSES,
            "field-sizing-content max-h-40 resize-none py-2.25 leading-6",
          )}
        />
        <Button
          variant="primary"
          icon={IconSend2}
          disabled={!canSend}
          onClick={handleClick}
          className="min-h-11"
        >
          <span className="max-sm:sr-only">{THREAD_LABELS.send}</span>
        </Button>
      </div>
      <div id={descriptionId} className="mt-2 flex flex-col gap-1 empty:hidden">
        {error && <FieldError>{error}</FieldError>}
        {!thread.hasPaidBooking && (
          <p className="text-muted flex gap-1.5 text-xs">
            <IconLock aria-hidden className="mt-px size-3.5 shrink-0" />
            {MASKING_HINT}
          </p>
        )}
      </div>
    </>
  );
}
