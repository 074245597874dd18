import { toast } from "sonner";

import { Button } from "@/components/ui/button";
import { ConfirmDialog } from "@/components/ui/confirm-dialog";
import type { Person } from "@dailies/api/types.gen";
import { useAccount } from "@dailies/client/accounts/queries";
import { useReinstate } from "@dailies/client/suspensions/mutations";

import { PersonSummary } from "./person-summary";
import { SuspendDialog } from "./suspend-dialog";

export function PersonRow({ person }: { person: Person }) {
  const reinstate = useReinstate(person.id, toast.success);
  const isOwnAccount = useAccount().id === person.id;
  return (
    <li className="flex flex-wrap items-center justify-end gap-3 px-4 py-3">
      <PersonSummary person={person} />
      {person.suspendedAt ? (
        <ConfirmDialog
          title="Reinstate this account?"
          description={
            person.isDeleted
              ? "The account stays deleted, but its e-mail address will be able to sign up again."
              : `${person.name} will be told, and can use Dailies again. Ended pencils and jobs stay ended.`
          }
          confirmLabel="Reinstate"
          variant="primary"
          trigger={<Button size="sm">Reinstate</Button>}
          onConfirm={() => reinstate.mutateAsync()}
        />
      ) : (
        !isOwnAccount && <SuspendDialog person={person} />
      )}
    </li>
  );
}
