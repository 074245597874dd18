import type { CodeFailure } from "@dailies/auth/codes";
import { Refusal } from "@dailies/core/refusal";

const FAILURE_MESSAGES: Record<CodeFailure, string> = {
  incorrect: "That code is not right. Check the latest e-mail and try again.",
  expired: "That code has expired or has been used. Ask for a new one.",
  exhausted: "That code has had its five tries. Ask for a new one.",
};

export class CodeRefusal extends Refusal {
  constructor(failure: CodeFailure, field: string) {
    super(400, `code_${failure}`, FAILURE_MESSAGES[failure], field);
  }
}
