import { drawDates } from "../market/inputs";
import type { Market } from "../market/market";
import type { Operation, OperationInput } from "./operation";
import type { Subject } from "./subjects";

/** Returns undefined if `operation` has nothing to act on. */
async function pickSubject(market: Market, operation: Operation): Promise<Subject | undefined> {
  const { random, population, cluster } = market;
  const defaults: Subject = {
    id: "",
    ids: [],
    jobId: "",
    ...random.pickItem(population.productionUsers),
    crewUserId: random.pickSkewedItem(population.crewUserIds),
    dates: drawDates(random, cluster.clock),
  };
  if (!operation.subject) return defaults;
  const { rows } = await cluster.pool.query(operation.subject);
  return rows.length > 0 ? { ...defaults, ...random.pickItem(rows) } : undefined;
}

function listActorIds({ random, population }: Market, { actor }: Operation, subject: Subject) {
  if (actor === "staff") return population.staffUserIds;
  if (actor === "user") return [subject.userId];
  if (actor === "crew" || (actor === "party" && random.drawBoolean())) return [subject.crewUserId];
  return population.productionUsers
    .filter(({ companyId }) => companyId === subject.companyId)
    .map(({ userId }) => userId);
}

/** Picks a subject and an actor for `operation`. Returns undefined if either is missing. */
export async function pickInput(
  market: Market,
  operation: Operation,
): Promise<OperationInput | undefined> {
  const subject = await pickSubject(market, operation);
  if (!subject) return undefined;
  const { random, accountsByUserId } = market;
  const [actorId = ""] = random.shuffleItems(listActorIds(market, operation, subject));
  const account = accountsByUserId.get(actorId);
  return account && { ...subject, market, random, account };
}
