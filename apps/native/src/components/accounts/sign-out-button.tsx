import { Button, type ButtonProps } from "@/components/ui/button";
import { useSession } from "@/sessions/session";
import { useSignOut } from "@dailies/client/accounts/mutations";

export function SignOutButton(props: Pick<ButtonProps, "variant" | "size">) {
  const signOut = useSignOut(useSession().end);
  return (
    <Button label="Sign out" isPending={signOut.isPending} onPress={signOut.mutate} {...props} />
  );
}
