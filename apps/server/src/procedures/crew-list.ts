import {
  getCrewListEntry,
  listCrewList,
  removeSavedCrewMember,
  saveCrewMember,
} from "@dailies/core/crew-list/crew-list";

import { signedIn } from "../orpc/context";

const { crewList } = signedIn;

export const crewListProcedures = {
  list: crewList.list.handler(({ context, input }) => listCrewList(context, input)),
  get: crewList.get.handler(({ context, input }) => getCrewListEntry(context, input.userId)),
  save: crewList.save.handler(({ context, input }) => saveCrewMember(context, input)),
  remove: crewList.remove.handler(({ context, input }) =>
    removeSavedCrewMember(context, input.userId),
  ),
};
