import type { Notification } from "@dailies/api/notifications";
import type { NotificationView } from "@dailies/db/queries/notifications";
import { summariseDates } from "@dailies/rules/date-format";
import { toLondonDate } from "@dailies/rules/london-time";
import { formatMoney, formatRate } from "@dailies/rules/money";
import type { NotificationType } from "@dailies/rules/notifications";
import { getPencilStatus } from "@dailies/rules/pencils";
import { calculatePayeePence } from "@dailies/rules/pricing";
import { listCurrentDates } from "@dailies/rules/shoots";

import type { NotificationContent, Template } from "./template";
import { badgeTemplates } from "./templates/badges";
import { callSheetTemplates } from "./templates/call-sheets";
import { cancellationTemplates } from "./templates/cancellations";
import { colleagueTemplates } from "./templates/colleagues";
import { diaryTemplates } from "./templates/diary";
import { jobTemplates } from "./templates/jobs";
import { moderationTemplates } from "./templates/moderation";
import { negotiationTemplates } from "./templates/negotiations";
import { paymentTemplates } from "./templates/payments";
import { pencilTemplates } from "./templates/pencils";
import { reminderTemplates } from "./templates/reminders";
import { reviewTemplates } from "./templates/reviews";
import { threadTemplates } from "./templates/threads";

const TEMPLATES: Record<NotificationType, Template> = {
  ...badgeTemplates,
  ...callSheetTemplates,
  ...cancellationTemplates,
  ...colleagueTemplates,
  ...diaryTemplates,
  ...jobTemplates,
  ...negotiationTemplates,
  ...moderationTemplates,
  ...paymentTemplates,
  ...pencilTemplates,
  ...reminderTemplates,
  ...reviewTemplates,
  ...threadTemplates,
};

export function renderNotification(
  view: NotificationView,
  now: Date,
): Notification & NotificationContent {
  const terms = view.pencil ?? (view.job && { ...view.job, dates: listCurrentDates(view.job) });
  const isForCrew = view.userId === view.crewUserId;
  const { price } = view;
  const content = TEMPLATES[view.type]({
    ...view,
    jobTitle: view.job?.title ?? "",
    companyName: view.companyName ?? "",
    crewName: view.crewName ?? "",
    dates: terms ? summariseDates(terms.dates, toLondonDate(now)) : "",
    dayRate: terms ? formatRate(terms.dayRatePence) : "",
    amount: price ? formatMoney(isForCrew ? calculatePayeePence(price) : price.totalPence) : "",
    pencilStatus: view.pencil && getPencilStatus(view.pencil, now),
    isForCrew,
    now,
  });
  return { ...view, ...content, isRead: view.readAt !== null };
}
