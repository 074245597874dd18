import { sendHttpRequest } from "../cluster/http";
import { callApi, createEmailAddress, signIn } from "./accounts";
import { drawCompany, drawProfile } from "./inputs";
import type { Account, Market } from "./market";

const CREW_SHARE = 0.75;
const SIGN_UP_BATCH_SIZE = 8;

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

async function loadPopulation({ cluster: { pool }, population }: Market): Promise<void> {
  const { rows } = await pool.query<Market["population"]>(`
    select
      coalesce(json_agg(users.id order by users.id) filter (where crew_profiles.user_id is not null), '[]') as "crewUserIds",
      coalesce(json_agg(json_build_object('userId', users.id, 'companyId', company_id) order by users.id)
        filter (where company_id is not null), '[]') as "productionUsers",
      coalesce(json_agg(users.id) filter (where is_staff), '[]') as "staffUserIds"
    from users left join crew_profiles on crew_profiles.user_id = users.id
    where users.deleted_at is null and users.suspended_at is null`);
  Object.assign(population, rows[0]);
}

/** Refreshes the population, then signs up a batch of the users it lacks. */
export async function replenishPopulation(market: Market): Promise<void> {
  await loadPopulation(market);
  const { population, targetUserCount } = market;
  const targetCrewCount = Math.round(targetUserCount * CREW_SHARE);
  const missingCrewCount = targetCrewCount - population.crewUserIds.length;
  const missingProductionCount =
    targetUserCount - targetCrewCount - population.productionUsers.length;
  const signUps = [
    ...Array.from({ length: missingProductionCount }, () => signUpProduction),
    ...Array.from({ length: missingCrewCount }, () => signUpCrew),
  ].slice(0, SIGN_UP_BATCH_SIZE);
  await Promise.all(signUps.map((signUp) => signUp(market)));
}

export async function createPopulation(market: Market): Promise<void> {
  await signIn(market, createEmailAddress(), true);
  const batchCount = Math.ceil(market.targetUserCount / SIGN_UP_BATCH_SIZE);
  for (let batch = 0; batch < batchCount; batch++) await replenishPopulation(market);
  await loadPopulation(market);
}
