import { useMutation } from "@tanstack/react-query";

import { Button, type ButtonProps } from "@/components/ui/button";
import { ConfirmButton } from "@/components/ui/confirm-button";
import { useSession } from "@/sessions/session";
import { ACCOUNT_LABELS } from "@dailies/client/accounts/labels";
import { useIsOnline } from "@dailies/client/http/use-is-online";

const OFFLINE_CONFIRMATION = {
  title: "Sign out while offline?",
  description: "Any unsent messages are deleted, and you need a connection to sign in again.",
  confirmLabel: ACCOUNT_LABELS.signOut,
};

export function SignOutButton(props: Pick<ButtonProps, "variant" | "size">) {
  const isOnline = useIsOnline();
  const signOut = useMutation({ mutationFn: useSession().signOut, meta: { skipsRefresh: true } });
  const button = { ...props, label: ACCOUNT_LABELS.signOut, isPending: signOut.isPending };

  if (isOnline) return <Button {...button} onPress={signOut.mutate} />;
  return (
    <ConfirmButton {...button} confirmation={OFFLINE_CONFIRMATION} onConfirm={signOut.mutate} />
  );
}
