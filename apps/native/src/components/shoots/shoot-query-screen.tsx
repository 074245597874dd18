import { useQuery } from "@tanstack/react-query";
import type { ReactNode } from "react";

import { QueryScreen } from "@/components/ui/query-boundary";
import type { Shoot } from "@dailies/api/types.gen";
import { useClient } from "@dailies/client/context";
import { getShootQuery } from "@dailies/client/shoots/queries";

interface ShootQueryScreenProps {
  id: string;
  /** Shown until the shoot has loaded. */
  title: string;
  skeleton: ReactNode;
  children: (shoot: Shoot) => ReactNode;
}

export function ShootQueryScreen({ id, ...screen }: ShootQueryScreenProps) {
  const query = useQuery(getShootQuery(useClient(), id));
  return <QueryScreen query={query} {...screen} />;
}
