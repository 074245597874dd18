import type { Message } from "@dailies/api/types.gen";

import type { Cluster } from "../cluster/cluster";
import type { Monitor } from "../monitor";
import type { Random } from "../random";

export interface Account {
  userId: string;
  email: string;
  token: string;
}

/** `sentAtTick` and `acknowledgedAtTick` are readings of the driver's monotonic timer. */
type AcknowledgedMessage = Message & { sentAtTick: number; acknowledgedAtTick: number };

/** The state that operations and faults share. */
export interface Market {
  cluster: Cluster;
  monitor: Monitor;
  random: Random;
  accountsByUserId: Map<string, Account>;
  /** Every address that an account has had or asked for. */
  emailAddresses: Set<string>;
  /** The active users, oldest first. It is refreshed at intervals, so it can be stale. */
  population: {
    crewUserIds: string[];
    productionUsers: { userId: string; companyId: string }[];
    staffUserIds: string[];
  };
  /** The population that sign-ups restore after deletions and suspensions. */
  targetUserCount: number;
  acknowledgedMessages: AcknowledgedMessage[];
}

export function createMarket(
  parts: Pick<Market, "cluster" | "monitor" | "random" | "targetUserCount">,
): Market {
  return {
    ...parts,
    accountsByUserId: new Map(),
    emailAddresses: new Set(),
    population: { crewUserIds: [], productionUsers: [], staffUserIds: [] },
    acknowledgedMessages: [],
  };
}
