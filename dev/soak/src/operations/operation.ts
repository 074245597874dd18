import type { paths } from "@dailies/api/types.gen";

import type { HttpResponse } from "../cluster/http";
import { callApi } from "../market/accounts";
import type { Account, Market } from "../market/market";
import type { Random } from "../random";
import type { Subject } from "./subjects";

const DOUBLE_SUBMIT_PROBABILITY = 0.05;

export interface OperationInput extends Subject {
  market: Market;
  random: Random;
  account: Account;
}

export interface Operation {
  name: string;
  /** The frequency, relative to the other operations. */
  weight: number;
  /** Who acts on the subject. `party` is either side, and `user` is the subject's `userId`. */
  actor: "crew" | "production" | "party" | "staff" | "user";
  /** SQL that lists the candidate subjects. */
  subject?: string;
  run(input: OperationInput): Promise<HttpResponse>;
}

type Method = "get" | "post" | "put" | "patch" | "delete";

type Route = {
  [Path in keyof paths]: {
    [Name in Method]: paths[Path][Name] extends undefined ? never : `${Uppercase<Name>} ${Path}`;
  }[Method];
}[keyof paths];

type RequestBody<Name extends Route> =
  Name extends `${infer Verb} ${infer Path extends keyof paths}`
    ? paths[Path][Lowercase<Verb> & Method] extends {
        requestBody?: { content: { "application/json": infer Body } };
      }
      ? Body | FormData
      : never
    : never;

interface RequestOptions<Name extends Route> extends Omit<Operation, "name" | "run"> {
  /** The path parameters other than `id` and `date`, which come from the subject. */
  params?(input: OperationInput): Record<string, string>;
  body?(input: OperationInput): RequestBody<Name>;
}

/** Defines an operation that sends one API request, and sometimes sends it twice concurrently. */
export function defineRequest<Name extends Route>(
  name: Name,
  { params, body, ...operation }: RequestOptions<Name>,
): Operation {
  async function run(input: OperationInput): Promise<HttpResponse> {
    const { market, random, account, id, dates } = input;
    const values: Record<string, string> = { id, date: random.pickItem(dates), ...params?.(input) };
    const requestLine = name.replace(/\{(\w+)\}/g, (_match, key) => String(values[key]));
    const requestBody = body?.(input) ?? undefined;
    const sendRequest = () => callApi(market, account, requestLine, requestBody);
    if (!random.drawBoolean(DOUBLE_SUBMIT_PROBABILITY)) return sendRequest();

    const [first, second] = await Promise.all([sendRequest(), sendRequest()]);
    return first.errorCode ? second : first;
  }
  return { ...operation, name, run };
}
