import { sendHttpRequest } from "../cluster/http";
import { callApi, createEmailAddress, signIn } from "./accounts";
import { drawCompany, drawProfile } from "./inputs";
import type { Account, Market } from "./market";

const CREW_SHARE = 0.75;
const SIGN_UP_BATCH_SIZE = 8;

interface UserRow {
  userId: string;
  companyId: string | null;
  isStaff: boolean;
  isCrew: boolean;
}

export async function completeOnboarding(market: Market, account: Account) {
  const response = await callApi<{ url: string }>(market, account, "POST /payouts/onboarding", {});
  if (response.body) {
    const body = { url: response.body.url, outcome: "success" };
    await sendHttpRequest(`${market.cluster.provider.url}/complete`, { method: "POST", body });
  }
  return response;
}

async function signUpCrew(market: Market): Promise<void> {
  const account = await signIn(market, createEmailAddress());
  if (!account) return;
  await callApi(market, account, "PATCH /me", { role: "crew", phone: "07700 900123" });
  await callApi(market, account, "PUT /profile", drawProfile(market.random));
  if (market.random.drawBoolean(0.9)) await completeOnboarding(market, account);
}

async function signUpProduction(market: Market): Promise<void> {
  const account = await signIn(market, createEmailAddress());
  if (!account) return;
  await callApi(market, account, "PATCH /me", { role: "production", phone: "020 7946 0123" });
  await callApi(market, account, "PUT /company", drawCompany(market.random));
}

async function loadPopulation({ cluster }: Market): Promise<Market["population"]> {
  const { rows: users } = await cluster.pool.query<UserRow>(`
    select id as "userId", company_id as "companyId", is_staff as "isStaff",
      exists (select from crew_profiles where user_id = users.id) as "isCrew"
    from users where deleted_at is null and suspended_at is null order by id`);
  return {
    crewUserIds: users.filter((user) => user.isCrew).map((user) => user.userId),
    productionUsers: users.flatMap(({ userId, companyId }) =>
      companyId ? { userId, companyId } : [],
    ),
    staffUserIds: users.filter((user) => user.isStaff).map((user) => user.userId),
  };
}

/** Refreshes the population, then signs up a batch of the crew and companies that it lacks. */
export async function replenishPopulation(market: Market): Promise<void> {
  const population = await loadPopulation(market);
  const crewCount = population.crewUserIds.length;
  const companyCount = new Set(population.productionUsers.map((user) => user.companyId)).size;
  // Operations pick a user from each side, so a stale list must outlast an empty one.
  if (crewCount > 0 && companyCount > 0) market.population = population;

  const targetCrewCount = Math.round(market.targetUserCount * CREW_SHARE);
  const targetCompanyCount = market.targetUserCount - targetCrewCount;
  const signUps = [
    ...Array.from({ length: targetCompanyCount - companyCount }, () => signUpProduction),
    ...Array.from({ length: targetCrewCount - crewCount }, () => signUpCrew),
  ].slice(0, SIGN_UP_BATCH_SIZE);
  await Promise.all(signUps.map((signUp) => signUp(market)));
}

export async function createPopulation(market: Market): Promise<void> {
  await signIn(market, createEmailAddress(), true);
  const batchCount = Math.ceil(market.targetUserCount / SIGN_UP_BATCH_SIZE);
  for (let batch = 0; batch < batchCount; batch++) await replenishPopulation(market);
  market.population = await loadPopulation(market);
}
