import { accountOperations } from "./accounts";
import { colleagueOperations } from "./colleagues";
import { jobOperations } from "./jobs";
import type { Operation } from "./operation";
import { paymentOperations } from "./payments";
import { pencilOperations } from "./pencils";
import { readOperations } from "./reads";
import { refundOperations } from "./refunds";
import { shootOperations } from "./shoots";
import { threadOperations } from "./threads";

export const OPERATIONS: Operation[] = [
  ...jobOperations,
  ...pencilOperations,
  ...paymentOperations,
  ...refundOperations,
  ...shootOperations,
  ...threadOperations,
  ...colleagueOperations,
  ...accountOperations,
  ...readOperations,
];
