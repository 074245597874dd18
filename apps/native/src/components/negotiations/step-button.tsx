import { router, usePathname } from "expo-router";

import { Button, type ButtonProps } from "@/components/ui/button";
import type { Pencil } from "@dailies/api/types.gen";
import { useNegotiationStep } from "@dailies/client/negotiations/mutations";
import type { NegotiationAction } from "@dailies/client/negotiations/notices";

interface StepButtonProps extends NegotiationAction, Pick<ButtonProps, "size"> {
  pencil: Pencil;
}

export function StepButton({ pencil, step, ...button }: StepButtonProps) {
  const isPencilScreen = usePathname() === `/pencils/${pencil.id}`;
  const mutation = useNegotiationStep(pencil, step, (id) => {
    if (isPencilScreen) router.replace(`/pencils/${id}`);
  });
  return (
    <Button
      {...button}
      className="grow"
      isPending={mutation.isPending}
      onPress={() => mutation.mutate()}
    />
  );
}
