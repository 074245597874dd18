import { accountOperations } from "./accounts";
import { callSheetOperations } from "./call-sheets";
import { colleagueOperations } from "./colleagues";
import { defineDepartures } from "./departures";
import { diaryOperations } from "./diary";
import { emailChangeOperations } from "./email-changes";
import { jobOperations } from "./jobs";
import { moderationOperations } from "./moderation";
import { negotiationOperations } from "./negotiations";
import type { Operation } from "./operation";
import { paymentOperations } from "./payments";
import { pencilOperations } from "./pencils";
import { profileOperations } from "./profiles";
import { rateMinimumOperations } from "./rate-minimums";
import { readOperations } from "./reads";
import { refundOperations } from "./refunds";
import { shootOperations } from "./shoots";
import { threadOperations } from "./threads";

const MARKET_OPERATIONS: Operation[] = [
  ...jobOperations,
  ...pencilOperations,
  ...negotiationOperations,
  ...diaryOperations,
  ...paymentOperations,
  ...refundOperations,
  ...shootOperations,
  ...callSheetOperations,
  ...threadOperations,
  ...colleagueOperations,
  ...accountOperations,
  ...emailChangeOperations,
  ...profileOperations,
  ...rateMinimumOperations,
  ...moderationOperations,
  ...readOperations,
];

export const OPERATIONS = [...MARKET_OPERATIONS, ...defineDepartures(MARKET_OPERATIONS)];
