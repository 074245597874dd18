import { os } from "../orpc/context";

export const legalProcedures = {
  getOperator: os.legal.getOperator.handler(({ context }) => context.settings.operator),
};
