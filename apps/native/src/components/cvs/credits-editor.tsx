import IconEdit from "@tabler/icons-react-native/IconEdit";
import IconPlus from "@tabler/icons-react-native/IconPlus";
import IconTrash from "@tabler/icons-react-native/IconTrash";
import { router } from "expo-router";

import { Button } from "@/components/ui/button";
import { IconButton } from "@/components/ui/icon-button";
import { Section } from "@/components/ui/section";
import { useDevice } from "@/device/device";
import type { Credit } from "@dailies/api/types.gen";
import { getEditLabel, getRemoveLabel } from "@dailies/client/common-labels";
import { CV_LABELS, CV_SECTIONS, getRemoveCreditConfirmation } from "@dailies/client/cvs/labels";
import { useRemoveCredit } from "@dailies/client/cvs/mutations";

import { CreditList } from "./credit-list";

function CreditActions({ credit }: { credit: Credit }) {
  const { dialogs } = useDevice();
  const removeCredit = useRemoveCredit(credit.id);

  async function confirmRemoval() {
    if (await dialogs.confirm(getRemoveCreditConfirmation(credit))) removeCredit.mutate();
  }

  return (
    <>
      <IconButton
        label={getEditLabel(credit.title)}
        icon={IconEdit}
        onPress={() => router.navigate(`/profile/credit?id=${credit.id}`)}
      />
      <IconButton
        label={getRemoveLabel(credit.title)}
        icon={IconTrash}
        className="-mr-2"
        disabled={removeCredit.isPending}
        onPress={confirmRemoval}
      />
    </>
  );
}

export function CreditsEditor({ credits }: { credits: Credit[] }) {
  return (
    <Section title={CV_SECTIONS.credits.title}>
      <Button
        label={CV_LABELS.addCredit}
        icon={IconPlus}
        variant="secondary"
        size="small"
        onPress={() => router.navigate("/profile/credit")}
      />
      <CreditList credits={credits} renderActions={(credit) => <CreditActions credit={credit} />} />
    </Section>
  );
}
