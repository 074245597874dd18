import { useDevice } from "@/device/device";

import { Button, type ButtonProps } from "./button";

interface ConfirmButtonProps extends Omit<ButtonProps, "onPress"> {
  confirmation: { title: string; description: string; confirmLabel: string };
  onConfirm: () => void;
}

/** A button for a destructive step. It asks before it calls `onConfirm`. */
export function ConfirmButton({ confirmation, onConfirm, ...button }: ConfirmButtonProps) {
  const { dialogs } = useDevice();

  async function requestConfirmation() {
    const { title, description: message, confirmLabel } = confirmation;
    if (await dialogs.confirm({ title, message, confirmLabel, isDestructive: true })) onConfirm();
  }

  return <Button {...button} onPress={requestConfirmation} />;
}
