import { useMatchRoute, useNavigate } from "@tanstack/react-router";

import { Button } from "@/components/ui/button";
import type { Pencil } from "@dailies/api/types.gen";
import { useIsOnline } from "@dailies/client/http/use-is-online";
import { useNegotiationStep } from "@dailies/client/negotiations/mutations";
import type { NegotiationAction } from "@dailies/client/negotiations/notices";

export function StepButton({
  pencil,
  label,
  step,
  variant,
}: NegotiationAction & { pencil: Pencil }) {
  const navigate = useNavigate();
  const matchRoute = useMatchRoute();
  const isOnline = useIsOnline();
  const mutation = useNegotiationStep(pencil, step, (id) => {
    if (matchRoute({ to: "/pencils/$id" })) {
      void navigate({ to: "/pencils/$id", params: { id }, replace: true });
    }
  });
  return (
    <Button
      variant={variant}
      className="grow"
      disabled={!isOnline}
      isPending={mutation.isPending}
      onClick={() => mutation.mutate()}
    >
      {label}
    </Button>
  );
}
