import { setTimeout as sleep } from "node:timers/promises";

import { callApi, getStaffAccount } from "../market/accounts";
import type { Operation, OperationInput } from "./operation";
import { pickInput } from "./pick-input";

const MAX_START_OFFSET_MS = 40;

/** Ways in which an account or its session ends. */
const DEPARTURES: Omit<Operation, "actor">[] = [
  {
    name: "DELETE /me",
    weight: 8,
    run: ({ market, account }) => callApi(market, account, "DELETE /me"),
  },
  {
    name: "POST /sign-out",
    weight: 4,
    run: ({ market, account }) => callApi(market, account, "POST /sign-out"),
  },
  {
    name: "POST /sign-out/others",
    weight: 1,
    run: ({ market, account }) => callApi(market, account, "POST /sign-out/others"),
  },
  {
    name: "POST /staff/people/{id}/suspend",
    weight: 4,
    run: ({ market, account }) =>
      callApi(market, getStaffAccount(market), `POST /staff/people/${account.userId}/suspend`, {
        reason: "Repeated no-shows.",
      }),
  },
];

/** Random delays vary which of two concurrent requests takes its locks first. */
async function runAfterOffset(run: Operation["run"], input: OperationInput) {
  await sleep(input.random.drawInteger(0, MAX_START_OFFSET_MS));
  return run(input);
}

/** Each departure happens while its user is in the middle of one of `otherOperations`. */
export function defineDepartures(otherOperations: Operation[]): Operation[] {
  const userOperations = otherOperations.filter(({ actor }) => actor !== "staff");
  return DEPARTURES.map((departure) => ({
    ...departure,
    actor: "party",
    async run(defaultInput) {
      const operation = defaultInput.random.pickItem(userOperations);
      const input = await pickInput(defaultInput.market, operation);
      if (!input) return departure.run(defaultInput);
      const [response] = await Promise.all([
        runAfterOffset(departure.run, input),
        runAfterOffset(operation.run, input),
      ]);
      return response;
    },
  }));
}
