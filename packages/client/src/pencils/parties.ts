import type { Pencil } from "@dailies/api/types.gen";

import { useAccount, useIsCrew } from "../accounts/queries";

interface Counterpart {
  id: string;
  name: string;
  photoUrl: string | null;
  isDeleted: boolean;
}

/** Returns the other party to a record: the company for crew, the crew member for a production. */
export function useCounterpart({ company, crew }: Pick<Pencil, "company" | "crew">): Counterpart {
  return useIsCrew()
    ? { id: company.id, name: company.name, photoUrl: null, isDeleted: company.isDeleted }
    : {
        id: crew.userId,
        name: crew.displayName,
        photoUrl: crew.photoUrl,
        isDeleted: crew.isDeleted,
      };
}

/** True when the user may open the profile of `counterpart`, and message them. */
export function useCanContact(counterpart: Counterpart): boolean {
  return !useAccount().isSuspended && !counterpart.isDeleted;
}

/** Returns the heading of the section that shows the other party. */
export function useCounterpartTitle(): string {
  return useIsCrew() ? "Production" : "Crew";
}

/** True when the user is the pencil's crew member or belongs to its company. */
export function useIsParty({ crewUserId, company }: Pencil): boolean {
  const account = useAccount();
  return account.id === crewUserId || account.company?.id === company.id;
}
