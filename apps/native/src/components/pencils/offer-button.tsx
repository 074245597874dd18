import IconPencil from "@tabler/icons-react-native/IconPencil";
import { router } from "expo-router";

import { Button, type ButtonProps } from "@/components/ui/button";
import type { CrewSummary } from "@dailies/api/types.gen";

interface OfferButtonProps extends Pick<ButtonProps, "variant" | "size" | "className"> {
  crew: CrewSummary;
  /** Without it, the user first chooses one of their open jobs. */
  jobId?: string;
}

export function OfferButton({ crew: { userId, displayName }, jobId, ...button }: OfferButtonProps) {
  return (
    <Button
      label="Pencil"
      aria-label={`Pencil ${displayName}`}
      icon={IconPencil}
      onPress={() => router.navigate({ pathname: "/pencils/new", params: { userId, jobId } })}
      {...button}
    />
  );
}
