import { useState } from "react";
import { toast } from "sonner";

import { Button } from "@/components/ui/button";
import { ConfirmDialog } from "@/components/ui/confirm-dialog";
import { Dialog } from "@/components/ui/dialog";
import { StatusTag } from "@/components/ui/status-tag";
import { cn } from "@/lib/cn";
import type { Badge } from "@dailies/api/types.gen";
import { DOCUMENT_DESCRIPTIONS, summariseBadge } from "@dailies/client/badges/labels";
import { useRemoveBadge } from "@dailies/client/badges/mutations";
import { COMMON_LABELS, getRemoveLabel } from "@dailies/client/common-labels";
import { useToday } from "@dailies/client/time/hooks";
import { TONE_CLASSES } from "@dailies/theme/classes";

import { BadgeForm } from "./badge-form";
import { BADGE_ICONS } from "./badge-icons";

export function BadgeRow({ badge }: { badge: Badge }) {
  const [isFormOpen, setIsFormOpen] = useState(false);
  const removeBadge = useRemoveBadge(badge.type);
  const { name, tag, description, uploadLabel, needsNewDocument, removal } = summariseBadge(
    badge,
    useToday(),
  );
  const BadgeIcon = BADGE_ICONS[badge.type];

  function handleUploaded(message: string) {
    setIsFormOpen(false);
    toast.success(message);
  }

  return (
    <li className="flex flex-wrap items-center gap-x-4 gap-y-3 p-4.5">
      <span
        className={cn(
          "flex size-10.5 items-center justify-center self-start rounded-full",
          TONE_CLASSES[tag.tone],
        )}
      >
        <BadgeIcon aria-hidden stroke={1.6} className="size-5" />
      </span>
      <div className="min-w-0 grow basis-52">
        <div className="flex items-center gap-2.5">
          <h2 className="text-base font-semibold">{name}</h2>
          <StatusTag tone={tag.tone}>{tag.label}</StatusTag>
        </div>
        <p className="text-muted mt-1 whitespace-pre-line">{description}</p>
      </div>
      <div className="ml-auto flex gap-2">
        {badge.status !== "none" && (
          <ConfirmDialog
            trigger={
              <Button variant="ghost" size="sm" aria-label={getRemoveLabel(name)}>
                {COMMON_LABELS.remove}
              </Button>
            }
            {...removal}
            onConfirm={() => removeBadge.mutateAsync()}
          />
        )}
        <Dialog
          open={isFormOpen}
          onOpenChange={setIsFormOpen}
          trigger={
            <Button
              variant={needsNewDocument ? "primary" : "secondary"}
              size="sm"
              aria-label={`${uploadLabel} ${name}`}
            >
              {uploadLabel}
            </Button>
          }
          title={name}
          description={DOCUMENT_DESCRIPTIONS[badge.type]}
        >
          <BadgeForm badge={badge} onSuccess={handleUploaded} />
        </Dialog>
      </div>
    </li>
  );
}
