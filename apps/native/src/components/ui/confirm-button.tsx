import { useDevice } from "@/device/device";
import type { Confirmation } from "@dailies/client/confirmation";

import { Button, type ButtonProps } from "./button";

interface ConfirmButtonProps extends Omit<ButtonProps, "onPress"> {
  confirmation: Confirmation;
  onConfirm: () => void;
}

/** A button for a destructive step. It asks before it calls `onConfirm`. */
export function ConfirmButton({ confirmation, onConfirm, ...button }: ConfirmButtonProps) {
  const { dialogs } = useDevice();

  async function requestConfirmation() {
    if (await dialogs.confirm(confirmation)) onConfirm();
  }

  return <Button {...button} onPress={requestConfirmation} />;
}
