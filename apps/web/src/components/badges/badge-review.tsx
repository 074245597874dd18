import { IconCheck, IconX } from "@tabler/icons-react";
import { type KeyboardEvent, useEffect, useRef } from "react";
import { toast } from "sonner";

import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Form, FormError, SubmitButton } from "@/components/ui/form";
import { CardSkeleton, Skeleton } from "@/components/ui/skeleton";
import { TextField } from "@/components/ui/text-field";
import type { PendingBadge } from "@dailies/api/types.gen";
import { useRejectBadgeForm } from "@dailies/client/badges/forms";
import { useApproveBadge } from "@dailies/client/badges/mutations";
import { useIsOnline } from "@dailies/client/http/use-is-online";
import { BADGE_NAMES } from "@dailies/rules/badges";

import { BadgeDetails } from "./badge-details";
import { BadgeDocument } from "./badge-document";

const SHORTCUTS = [
  { key: "A", label: "Approve" },
  { key: "R", label: "Reject" },
  { key: "J", label: "Next" },
  { key: "K", label: "Previous" },
] as const;

const LAYOUT_CLASSES = "grid grid-cols-1 gap-4 outline-none md:grid-cols-[minmax(0,1fr)_20rem]";

export function BadgeReviewSkeleton() {
  return (
    <div aria-busy className={LAYOUT_CLASSES}>
      <Skeleton className="rounded-card h-96 md:h-136" />
      <CardSkeleton className="min-h-96" />
    </div>
  );
}

interface BadgeReviewProps {
  badge: PendingBadge;
  onMove: (offset: number) => void;
}

/** Takes the focus when it mounts. Its shortcuts apply only while the focus is inside it. */
export function BadgeReview({ badge, onMove }: BadgeReviewProps) {
  const label = `${BADGE_NAMES[badge.type]} for ${badge.crew.displayName}`;
  const isOnline = useIsOnline();
  const approval = useApproveBadge(badge.id, () => toast.success(`${label} approved`));
  const form = useRejectBadgeForm(badge.id, () => toast.success(`${label} rejected`));
  const sectionRef = useRef<HTMLElement>(null);
  const reasonRef = useRef<HTMLInputElement>(null);
  useEffect(() => sectionRef.current?.focus({ preventScroll: true }), []);

  function approveBadge() {
    if (!approval.isPending && !form.isSubmitting) approval.mutate();
  }

  function handleKeyDown(event: KeyboardEvent) {
    if (event.key === "Escape") sectionRef.current?.focus();
    const hasModifier = event.ctrlKey || event.metaKey || event.altKey;
    if (event.repeat || hasModifier || event.target === reasonRef.current) return;
    const shortcut = SHORTCUTS.find(({ key }) => key === event.key.toUpperCase());
    if (!shortcut) return;
    event.preventDefault();
    const actions = {
      Approve: approveBadge,
      Reject: () => reasonRef.current?.focus(),
      Next: () => onMove(1),
      Previous: () => onMove(-1),
    };
    actions[shortcut.label]();
  }

  return (
    // oxlint-disable-next-line jsx-a11y/no-noninteractive-element-interactions -- Every shortcut has a button too.
    <section
      ref={sectionRef}
      tabIndex={-1}
      aria-label={label}
      onKeyDown={handleKeyDown}
      className={LAYOUT_CLASSES}
    >
      <BadgeDocument badge={badge} />
      <Card className="flex flex-col gap-4">
        <BadgeDetails badge={badge} />
        <Button
          variant="primary"
          icon={IconCheck}
          disabled={!isOnline}
          isPending={approval.isPending}
          // The second click of a double click could activate the next upload's button.
          onClick={({ detail: clickCount }) => clickCount < 2 && approveBadge()}
        >
          Approve
        </Button>
        <Form form={form} className="gap-3 border-t pt-4">
          <form.Field name="reason">
            {(field) => (
              <TextField
                ref={reasonRef}
                field={field}
                label="Reason for rejecting"
                hint="They see this, so say what to send instead."
                autoComplete="off"
              />
            )}
          </form.Field>
          <FormError form={form} />
          <SubmitButton form={form} variant="danger" icon={IconX}>
            Reject
          </SubmitButton>
        </Form>
        <ul
          aria-label="Keyboard shortcuts"
          className="text-muted mt-auto grid grid-cols-2 gap-2 text-[0.8125rem] max-md:hidden"
        >
          {SHORTCUTS.map((shortcut) => (
            <li key={shortcut.key}>
              <kbd className="bg-raised mr-2 rounded border px-1.5 py-0.5 font-mono text-xs">
                {shortcut.key}
              </kbd>
              {shortcut.label}
            </li>
          ))}
        </ul>
      </Card>
    </section>
  );
}
