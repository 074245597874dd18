import { getCrewProfile } from "@dailies/core/crew/read";
import { listSuggestedCrew, searchCrew } from "@dailies/core/crew/search";

import { signedIn } from "../orpc/context";

export const crewProcedures = {
  listSuggested: signedIn.crew.listSuggested.handler(({ context, input }) =>
    listSuggestedCrew(context, input),
  ),
  search: signedIn.crew.search.handler(({ context, input }) => searchCrew(context, input)),
  get: signedIn.crew.get.handler(({ context, input }) => getCrewProfile(context, input)),
};
