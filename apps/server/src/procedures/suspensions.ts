import { listPeople } from "@dailies/core/suspensions/people";
import { reinstatePerson, suspendPerson } from "@dailies/core/suspensions/suspend";

import { signedIn } from "../orpc/context";

const { suspensions } = signedIn;

export const suspensionsProcedures = {
  listPeople: suspensions.listPeople.handler(({ context, input }) => listPeople(context, input)),
  suspend: suspensions.suspend.handler(({ context, input }) => suspendPerson(context, input)),
  reinstate: suspensions.reinstate.handler(({ context, input }) =>
    reinstatePerson(context, input.id),
  ),
};
