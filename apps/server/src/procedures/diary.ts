import {
  confirmDiary,
  createFeed,
  getDiary,
  getDiaryTotals,
  revokeFeed,
} from "@dailies/core/diary/diary";

import { signedIn } from "../orpc/context";

export const diaryProcedures = {
  get: signedIn.diary.get.handler(({ context }) => getDiary(context)),
  confirm: signedIn.diary.confirm.handler(({ context }) => confirmDiary(context)),
  getTotals: signedIn.diary.getTotals.handler(({ context, input }) =>
    getDiaryTotals(context, input.date),
  ),
  createFeed: signedIn.diary.createFeed.handler(({ context }) => createFeed(context)),
  revokeFeed: signedIn.diary.revokeFeed.handler(({ context }) => revokeFeed(context)),
};
