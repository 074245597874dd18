import type { ActorContext, Context } from "@dailies/core/context";
import { addDays, HOUR_MS, type IsoDate, listDates } from "@dailies/rules/dates";
import { toLondonDate } from "@dailies/rules/london-time";
import { createAuth } from "@dailies/server/auth/create-auth";

import type { MovableClock } from "../clock";
import type { PageCompletion } from "../sandbox/control-routes";

/** The tools that every subject's seed function receives. */
export interface Demo {
  context: Context;
  /** Returns the use-case context of `login`, creating its account on first use. */
  signIn(login: string): Promise<ActorContext>;
  /** Sets the clock to `hourCount` hours before the start of the run. */
  setHoursAgo(hourCount: number): void;
  /** Returns the date `dayOffset` days after the start of the run. */
  getDate(dayOffset: number): IsoDate;
  listDates(firstDayOffset: number, dayCount: number): IsoDate[];
  /** Submits the sandbox provider's page at `url` successfully, without a callback. */
  completeProviderPage(url: string): Promise<void>;
}

export function getDemoEmail(login: string): string {
  return `${login}@example.com`;
}

export function createDemo(context: Context, clock: MovableClock): Demo {
  const auth = createAuth(context);
  const startTime = clock.now();
  const tokensByLogin = new Map<string, string>();
  const getDate = (dayOffset: number) => addDays(toLondonDate(startTime), dayOffset);

  return {
    context,
    async signIn(login) {
      const token =
        tokensByLogin.get(login) ?? (await auth.createSession(getDemoEmail(login))).token;
      tokensByLogin.set(login, token);
      const actor = await auth.findActor(new Headers({ authorization: `Bearer ${token}` }));
      if (!actor) throw new Error(`No session exists for demo login "${login}".`);
      return { ...context, actor };
    },
    setHoursAgo: (hourCount) => clock.setTime(new Date(startTime.getTime() - hourCount * HOUR_MS)),
    getDate,
    listDates: (firstDayOffset, dayCount) =>
      listDates(getDate(firstDayOffset), getDate(firstDayOffset + dayCount - 1)),
    async completeProviderPage(url) {
      const completion: PageCompletion = { url, outcome: "success", callback: "never" };
      const response = await fetch(new URL("/dev/provider/complete", url), {
        method: "POST",
        headers: { "content-type": "application/json" },
        body: JSON.stringify(completion),
      });
      if (!response.ok) throw new Error(`Completing ${url} returned status ${response.status}.`);
    },
  };
}
