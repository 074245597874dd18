import type { Page } from "@dailies/api/paging";
import type { PeopleQuery, Person } from "@dailies/api/suspensions";
import { listPersonViews, listPersonViewsByIds, type PersonView } from "@dailies/db/queries/people";
import { DELETED_TEXT } from "@dailies/rules/deletions";

import { assertStaff } from "../access";
import type { ActorContext, Context } from "../context";
import { mapPage } from "../paging";
import { NotFoundError } from "../refusal";
import { hashEmail } from "./barred-addresses";

function toPerson(view: PersonView): Person {
  if (view.deletedAt) return { ...view, name: DELETED_TEXT.name, email: null, isDeleted: true };
  const name = view.displayName || view.typedName || view.companyName || view.email;
  return { ...view, name, isDeleted: false };
}

/** Loads `userIds` in one query, and returns a look-up that refuses an unknown id. */
export async function loadPeople({ db }: Context, userIds: string[]) {
  const views = await listPersonViewsByIds(db, userIds);
  return (userId: string): Person => {
    const view = views.find(({ id }) => id === userId);
    if (!view) throw new NotFoundError("person");
    return toPerson(view);
  };
}

export async function requirePerson(context: Context, userId: string): Promise<Person> {
  const getPerson = await loadPeople(context, [userId]);
  return getPerson(userId);
}

export async function listPeople(
  { db, actor, settings }: ActorContext,
  { query, ...page }: PeopleQuery,
): Promise<Page<Person>> {
  assertStaff(actor);
  const search = query ? { text: query, emailHash: hashEmail(settings, query) } : null;
  return mapPage(await listPersonViews(db, search, page), toPerson);
}
