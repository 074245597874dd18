import { PdfViewer } from "@/components/ui/pdf-viewer";
import { cn } from "@/lib/cn";
import type { PendingBadge } from "@dailies/api/types.gen";
import { fetchBadgeDocument } from "@dailies/client/badges/queries";
import { useClient } from "@dailies/client/context";

const FRAME_CLASSES = "rounded-card bg-card h-96 w-full border md:h-136";

/** An upload can be a whole policy, and each rendered page takes about 12 MB of memory. */
const MAX_PAGE_COUNT = 5;

export function BadgeDocument({ badge }: { badge: PendingBadge }) {
  const client = useClient();
  const title = `Document from ${badge.crew.displayName}`;
  if (badge.documentContentType !== "application/pdf") {
    return (
      <img src={badge.documentUrl} alt={title} className={cn(FRAME_CLASSES, "object-contain")} />
    );
  }
  return (
    // oxlint-disable-next-line jsx-a11y/no-noninteractive-tabindex -- A scroll container needs the focus to scroll by keyboard.
    <div tabIndex={0} className={cn(FRAME_CLASSES, "overflow-y-auto")}>
      <PdfViewer
        title={title}
        maxPageCount={MAX_PAGE_COUNT}
        loadBytes={() => fetchBadgeDocument(client, badge)}
      />
    </div>
  );
}
