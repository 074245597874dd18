import { IconSend } from "@tabler/icons-react";

import { Button } from "@/components/ui/button";
import { ConfirmDialog } from "@/components/ui/confirm-dialog";
import { RadioGroup } from "@/components/ui/radio-group";
import { COMMON_LABELS } from "@dailies/client/common-labels";
import { useIsOnline } from "@dailies/client/http/use-is-online";
import { PENCIL_LABELS } from "@dailies/client/pencils/labels";
import { EXPIRY_OPTIONS } from "@dailies/client/pencils/offer-terms";
import type { Crewing } from "@dailies/client/shoots/crewing";

const BAR_CLASSES =
  "rounded-card bg-raised border-input/60 flex flex-wrap items-center justify-end gap-x-3 gap-y-2 border px-4.5 py-3 shadow-2xl shadow-black";

/** The actions for the chosen crew and the selected pencils. It stays in view over a long grid. */
export function SelectionBar({ crewing: { offers, releases } }: { crewing: Crewing }) {
  const isOnline = useIsOnline();
  return (
    <div className="sticky bottom-20 z-3 mt-4 space-y-2 empty:hidden md:bottom-4">
      {offers.drafts.length > 0 && (
        <div className={BAR_CLASSES}>
          <div className="grow">
            <p className="font-semibold">{offers.drafts.length} chosen, not sent yet</p>
            <p className="text-muted text-[0.8125rem]">
              {offers.expiryHint} Nothing is charged now.
            </p>
          </div>
          <RadioGroup
            aria-label={PENCIL_LABELS.expiry}
            options={EXPIRY_OPTIONS}
            value={offers.expiresInHours}
            onValueChange={offers.setExpiresInHours}
            className="max-sm:w-full"
          />
          <div className="flex gap-2">
            <Button variant="ghost" onClick={() => offers.setDrafts([])}>
              {COMMON_LABELS.clear}
            </Button>
            <Button
              variant="primary"
              icon={IconSend}
              disabled={!isOnline}
              isPending={offers.send.isPending}
              onClick={() => offers.send.mutate()}
            >
              {offers.sendLabel}
            </Button>
          </div>
        </div>
      )}
      {releases.pencilIds.length > 0 && (
        <div className={BAR_CLASSES}>
          <p className="grow font-semibold">{releases.pencilIds.length} selected</p>
          <div className="flex gap-2">
            <Button variant="ghost" onClick={() => releases.setAllSelected(false)}>
              Deselect
            </Button>
            <ConfirmDialog
              trigger={<Button variant="danger">{releases.label}</Button>}
              onConfirm={releases.send.mutateAsync}
              {...releases.confirmation}
            />
          </div>
        </div>
      )}
    </div>
  );
}
