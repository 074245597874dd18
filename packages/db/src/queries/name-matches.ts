import { type SQL, sql } from "drizzle-orm";

import { companies, users } from "../schema/accounts";
import { jobs } from "../schema/jobs";
import { toJobVector, toNameQuery, toNameVector } from "../schema/name-search";
import { crewProfiles } from "../schema/profiles";
import { toPrefixQuery } from "./crew-filters";

/** Indexed subqueries for the ids of the records whose name has a word starting with each word of `text`. */
export function selectNameMatches(text: string) {
  const matchesText = (vector: SQL) => sql`${vector} @@ ${toNameQuery(toPrefixQuery(text))}`;
  return {
    userIds: sql`select id from ${users} where ${matchesText(toNameVector(sql`name`))}`,
    crewUserIds: sql`select user_id from ${crewProfiles} where ${matchesText(sql`name_vector`)}`,
    companyIds: sql`select id from ${companies} where ${matchesText(toNameVector(sql`name`))}`,
    jobIds: sql`select id from ${jobs} where ${matchesText(toJobVector(jobs))}`,
  };
}
