import { ExpandableText } from "@/components/ui/expandable-text";
import { NOTE_PREVIEW_LENGTH } from "@dailies/client/applications/labels";

export function ApplicationNote({ note }: { note: string }) {
  return (
    <blockquote className="border-input text-muted min-w-0 border-l-2 pl-3">
      <ExpandableText text={note} previewLength={NOTE_PREVIEW_LENGTH} />
    </blockquote>
  );
}
