import { IconEdit, IconPlus, IconTrash } from "@tabler/icons-react";

import { Button } from "@/components/ui/button";
import { ConfirmDialog } from "@/components/ui/confirm-dialog";
import { SettingsSection } from "@/components/ui/settings-section";
import type { Credit } from "@dailies/api/types.gen";
import { getEditLabel, getRemoveLabel } from "@dailies/client/common-labels";
import { CV_LABELS, CV_SECTIONS, getRemoveCreditConfirmation } from "@dailies/client/cvs/labels";
import { useRemoveCredit } from "@dailies/client/cvs/mutations";

import { CreditDialog } from "./credit-dialog";
import { CreditList } from "./credit-list";

function CreditActions({ credit }: { credit: Credit }) {
  const removeCredit = useRemoveCredit(credit.id);
  return (
    <>
      <CreditDialog
        credit={credit}
        trigger={
          <Button
            variant="ghost"
            size="icon"
            icon={IconEdit}
            aria-label={getEditLabel(credit.title)}
          />
        }
      />
      <ConfirmDialog
        {...getRemoveCreditConfirmation(credit)}
        trigger={
          <Button
            variant="ghost"
            size="icon"
            icon={IconTrash}
            aria-label={getRemoveLabel(credit.title)}
          />
        }
        onConfirm={removeCredit.mutateAsync}
      />
    </>
  );
}

export function CreditsEditor({ credits }: { credits: Credit[] }) {
  return (
    <SettingsSection {...CV_SECTIONS.credits}>
      <CreditDialog
        trigger={
          <Button icon={IconPlus} className="sm:self-start">
            {CV_LABELS.addCredit}
          </Button>
        }
      />
      <CreditList credits={credits} renderActions={(credit) => <CreditActions credit={credit} />} />
    </SettingsSection>
  );
}
