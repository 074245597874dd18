import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";

import { StepButton } from "@/components/negotiations/step-button";
import { OutsidePencilWarning } from "@/components/outside-pencils/outside-pencil-warning";
import { Button, type ButtonProps } from "@/components/ui/button";
import { useDevice } from "@/device/device";
import type { Pencil } from "@dailies/api/types.gen";
import {
  getOfferAgainLabel,
  isPencilActive,
  usePrimaryAction,
} from "@dailies/client/pencils/actions";
import { useAcceptPencil, useEndPencil } from "@dailies/client/pencils/mutations";

interface PencilActionsProps {
  pencil: Pencil;
  size?: ButtonProps["size"];
  /** Rendered before the actions. */
  children?: ReactNode;
}

export function PencilActions({ pencil, size, children }: PencilActionsProps) {
  const { dialogs } = useDevice();
  const action = usePrimaryAction(pencil);
  const accept = useAcceptPencil(pencil);
  const end = useEndPencil(pencil);
  const canEnd = isPencilActive(pencil);
  if (action === null && !canEnd && !children) return null;

  async function confirmEnd() {
    if (await dialogs.confirm({ ...end.confirmation, isDestructive: true })) end.mutation.mutate();
  }

  const primaryButtons = {
    accept: { label: "Accept hold", isPending: accept.isPending, onPress: () => accept.mutate() },
    pay: {
      label: "Confirm and pay",
      role: "link",
      onPress: () => router.navigate(`/pencils/${pencil.id}/pay`),
    },
    viewBooking: {
      label: "View booking",
      role: "link",
      variant: "secondary",
      onPress: () => router.navigate(`/bookings/${pencil.bookingId}`),
    },
    viewReplacement: {
      label: "View the new pencil",
      role: "link",
      variant: "secondary",
      onPress: () => router.navigate(`/pencils/${pencil.replacedById}`),
    },
    offerAgain: {
      label: getOfferAgainLabel(pencil),
      role: "link",
      variant: "secondary",
      onPress: () => router.navigate(`/crew/${pencil.crewUserId}?jobId=${pencil.jobId}`),
    },
  } satisfies Record<string, ButtonProps>;

  return (
    <View className="flex-row flex-wrap gap-2">
      <OutsidePencilWarning pencil={pencil} />
      {children}
      {canEnd && (
        <Button
          label={end.label}
          variant="secondary"
          size={size}
          className="grow"
          isPending={end.mutation.isPending}
          onPress={confirmEnd}
        />
      )}
      {action === "reoffer" && (
        <StepButton
          pencil={pencil}
          step="reoffer"
          variant="secondary"
          size={size}
          label={getOfferAgainLabel(pencil)}
        />
      )}
      {action && action !== "reoffer" && (
        <Button size={size} className="grow-2" {...primaryButtons[action]} />
      )}
    </View>
  );
}
