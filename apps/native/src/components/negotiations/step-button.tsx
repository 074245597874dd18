import { router, usePathname } from "expo-router";

import { Button, type ButtonProps } from "@/components/ui/button";
import type { Pencil } from "@dailies/api/types.gen";
import { useIsOnline } from "@dailies/client/http/use-is-online";
import { useNegotiationStep } from "@dailies/client/negotiations/mutations";
import type { NegotiationAction } from "@dailies/client/negotiations/notices";

interface StepButtonProps extends NegotiationAction, Pick<ButtonProps, "size"> {
  pencil: Pencil;
}

export function StepButton({ pencil, step, ...button }: StepButtonProps) {
  const isPencilScreen = usePathname() === `/pencils/${pencil.id}`;
  const isOnline = useIsOnline();
  const mutation = useNegotiationStep(pencil, step, (id) => {
    if (isPencilScreen) router.replace(`/pencils/${id}`);
  });
  return (
    <Button
      {...button}
      className="grow px-3"
      disabled={!isOnline}
      isPending={mutation.isPending}
      onPress={() => mutation.mutate()}
    />
  );
}
