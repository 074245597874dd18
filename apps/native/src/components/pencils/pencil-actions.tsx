import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";

import { StepButton } from "@/components/negotiations/step-button";
import { OutsidePencilWarning } from "@/components/outside-pencils/outside-pencil-warning";
import { Button, type ButtonProps } from "@/components/ui/button";
import { ConfirmButton } from "@/components/ui/confirm-button";
import type { Pencil } from "@dailies/api/types.gen";
import { getActionLabels, isPencilActive, usePrimaryAction } from "@dailies/client/pencils/actions";
import { useAcceptPencil, useEndPencil } from "@dailies/client/pencils/mutations";

interface PencilActionsProps {
  pencil: Pencil;
  size?: ButtonProps["size"];
  /** Rendered before the actions. */
  children?: ReactNode;
}

export function PencilActions({ pencil, size, children }: PencilActionsProps) {
  const action = usePrimaryAction(pencil);
  const labels = getActionLabels(pencil);
  const accept = useAcceptPencil(pencil);
  const end = useEndPencil(pencil);
  const canEnd = isPencilActive(pencil);
  if (action === null && !canEnd && !children) return null;

  const primaryButtons = {
    accept: { label: labels.accept, isPending: accept.isPending, onPress: () => accept.mutate() },
    pay: {
      label: labels.pay,
      role: "link",
      onPress: () => router.navigate(`/pencils/${pencil.id}/pay`),
    },
    viewBooking: {
      label: labels.viewBooking,
      role: "link",
      variant: "secondary",
      onPress: () => router.navigate(`/bookings/${pencil.bookingId}`),
    },
    viewReplacement: {
      label: labels.viewReplacement,
      role: "link",
      variant: "secondary",
      onPress: () => router.navigate(`/pencils/${pencil.replacedById}`),
    },
    offerAgain: {
      label: labels.offerAgain,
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
        <ConfirmButton
          label={end.label}
          variant="secondary"
          size={size}
          className="grow"
          isPending={end.mutation.isPending}
          confirmation={end.confirmation}
          onConfirm={end.mutation.mutate}
        />
      )}
      {action === "reoffer" && (
        <StepButton
          pencil={pencil}
          step="reoffer"
          variant="secondary"
          size={size}
          label={labels.reoffer}
        />
      )}
      {action && action !== "reoffer" && (
        <Button size={size} className="grow-2" {...primaryButtons[action]} />
      )}
    </View>
  );
}
