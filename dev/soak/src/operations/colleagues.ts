import { callApi, createEmailAddress, signIn } from "../market/accounts";
import { drawCompany } from "../market/inputs";
import { defineRequest, type Operation, type OperationInput } from "./operation";
import { selectRecent } from "./subjects";

const COMPANY_OWNERS = `select users.id as "userId" from users
  join companies on companies.id = company_id and owner_user_id = users.id`;
const INVITATIONS = `select invitations.id, users.id as "userId" from invitations join users using (email)`;
/** `id` is a colleague, and `userId` is the owner of their company. */
const COLLEAGUES = `select users.id, company_id as "companyId", owner_user_id as "userId" from users
  join companies on companies.id = company_id and owner_user_id <> users.id`;

async function inviteNewUser({ market, account }: OperationInput) {
  const email = createEmailAddress();
  await signIn(market, email);
  return callApi(market, account, "POST /colleagues/invitations", { email });
}

const getCrewParams = ({ crewUserId }: OperationInput) => ({ userId: crewUserId });

export const colleagueOperations: Operation[] = [
  defineRequest("PUT /company", {
    weight: 3,
    actor: "production",
    body: ({ random }) => drawCompany(random),
  }),
  {
    name: "POST /colleagues/invitations",
    weight: 8,
    actor: "user",
    subject: COMPANY_OWNERS,
    run: inviteNewUser,
  },
  defineRequest("DELETE /colleagues/invitations/{id}", {
    weight: 2,
    actor: "production",
    subject: selectRecent("invitations", `id, company_id as "companyId"`),
  }),
  defineRequest("POST /invitations/{id}/accept", {
    weight: 5,
    actor: "user",
    subject: INVITATIONS,
    body: () => ({ name: "Asha Rao" }),
  }),
  defineRequest("POST /invitations/{id}/decline", {
    weight: 2,
    actor: "user",
    subject: INVITATIONS,
  }),
  defineRequest("DELETE /colleagues/{userId}", {
    weight: 2,
    actor: "user",
    subject: COLLEAGUES,
    params: ({ id }) => ({ userId: id }),
  }),
  defineRequest("POST /company/leave", { weight: 2, actor: "production", subject: COLLEAGUES }),
  defineRequest("PUT /crew-list/{userId}", {
    weight: 2,
    actor: "production",
    params: getCrewParams,
    body: () => ({ note: "Book again." }),
  }),
  defineRequest("DELETE /crew-list/{userId}", {
    weight: 2,
    actor: "production",
    params: getCrewParams,
  }),
];
