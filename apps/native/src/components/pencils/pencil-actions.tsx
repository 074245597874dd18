import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";

import { StepButton } from "@/components/negotiations/step-button";
import { OutsidePencilWarning } from "@/components/outside-pencils/outside-pencil-warning";
import { Button, type ButtonProps } from "@/components/ui/button";
import { ConfirmButton } from "@/components/ui/confirm-button";
import { useDevice } from "@/device/device";
import type { Pencil } from "@dailies/api/types.gen";
import { useIsOnline } from "@dailies/client/http/use-is-online";
import {
  getActionLabels,
  getActionPath,
  isPencilActive,
  usePrimaryAction,
} from "@dailies/client/pencils/actions";
import { useAcceptPencil, useEndPencil } from "@dailies/client/pencils/mutations";

import { OfferButton } from "./offer-button";

interface PencilActionsProps {
  pencil: Pencil;
  size?: ButtonProps["size"];
  /** Rendered before the actions. */
  children?: ReactNode;
}

export function PencilActions({ pencil, size, children }: PencilActionsProps) {
  const action = usePrimaryAction(pencil);
  const labels = getActionLabels(pencil);
  const path = action && getActionPath(pencil, action);
  const isOnline = useIsOnline();
  const { toasts } = useDevice();
  const accept = useAcceptPencil(pencil, toasts.showSuccess);
  const end = useEndPencil(pencil);
  const canEnd = isPencilActive(pencil);
  if (action === null && !canEnd && !children) return null;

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
          disabled={!isOnline}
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
      {action === "accept" && (
        <Button
          label={labels.accept}
          size={size}
          className="grow-2"
          disabled={!isOnline}
          isPending={accept.isPending}
          onPress={() => accept.mutate()}
        />
      )}
      {action === "offerAgain" && (
        <OfferButton
          crew={pencil.crew}
          jobId={pencil.jobId}
          label={labels.offerAgain}
          variant="secondary"
          size={size}
          className="grow"
        />
      )}
      {action !== null && path !== null && (
        <Button
          label={labels[action]}
          role="link"
          variant={action === "pay" ? "primary" : "secondary"}
          size={size}
          className="grow-2"
          onPress={() => router.navigate(path)}
        />
      )}
    </View>
  );
}
