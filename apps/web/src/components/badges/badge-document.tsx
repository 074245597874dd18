import type { PendingBadge } from "@dailies/api/types.gen";

const FRAME_CLASSES = "rounded-card bg-card h-96 w-full border object-contain md:h-136";

export function BadgeDocument({ badge }: { badge: PendingBadge }) {
  const title = `Document from ${badge.crew.displayName}`;
  if (badge.documentContentType !== "application/pdf") {
    return <img src={badge.documentUrl} alt={title} className={FRAME_CLASSES} />;
  }
  return (
    // oxlint-disable-next-line react/iframe-missing-sandbox -- The attribute disables PDF viewers; the response's own policy sandboxes it.
    <iframe
      src={`${badge.documentUrl}#navpanes=0&view=FitH`}
      title={title}
      className={FRAME_CLASSES}
    />
  );
}
