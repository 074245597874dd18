import IconPencil from "@tabler/icons-react-native/IconPencil";
import { router } from "expo-router";

import { Button, type ButtonProps } from "@/components/ui/button";
import type { CrewSummary } from "@dailies/api/types.gen";
import { getOfferTitle, PENCIL_LABELS } from "@dailies/client/pencils/labels";

interface OfferButtonProps extends Pick<ButtonProps, "variant" | "size" | "className"> {
  crew: CrewSummary;
  /** Without it, the user first chooses one of their open jobs. */
  jobId?: string;
  /** Replaces the button's text. */
  label?: string;
}

export function OfferButton({
  crew: { userId, displayName, grade },
  jobId,
  label,
  ...button
}: OfferButtonProps) {
  return (
    <Button
      label={label ?? PENCIL_LABELS.pencil}
      aria-label={label ?? getOfferTitle(displayName)}
      icon={IconPencil}
      onPress={() =>
        router.navigate({ pathname: "/pencils/new", params: { userId, jobId, grade } })
      }
      {...button}
    />
  );
}
