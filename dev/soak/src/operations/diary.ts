import { buildCalendarFile, buildUpload } from "../market/inputs";
import { defineRequest } from "./operation";
import { OPEN_PENCILS, selectCrewRecords } from "./subjects";

const OUTSIDE_PENCILS = selectCrewRecords("outside_pencils");

export const diaryOperations = [
  defineRequest("PUT /unavailable/{date}", {
    weight: 4,
    actor: "crew",
    subject: OPEN_PENCILS,
    body: ({ id }) => ({ declinePencilIds: [id] }),
  }),
  defineRequest("DELETE /unavailable/{date}", { weight: 3, actor: "crew" }),
  defineRequest("POST /day-blocks", {
    weight: 4,
    actor: "crew",
    subject: OPEN_PENCILS,
    body: ({ id, dates }) => ({ kind: "dates" as const, dates, declinePencilIds: [id] }),
  }),
  defineRequest("DELETE /day-blocks/{id}", {
    weight: 2,
    actor: "crew",
    subject: selectCrewRecords("day_blocks"),
  }),
  defineRequest("POST /outside-pencils", {
    weight: 3,
    actor: "crew",
    body: ({ dates }) => ({ dates, note: "Commercial" }),
  }),
  defineRequest("POST /outside-pencils/{id}/block", {
    weight: 2,
    actor: "crew",
    subject: OUTSIDE_PENCILS,
    body: () => ({}),
  }),
  defineRequest("DELETE /outside-pencils/{id}", {
    weight: 2,
    actor: "crew",
    subject: OUTSIDE_PENCILS,
  }),
  defineRequest("POST /calendar/imports", {
    weight: 1,
    actor: "crew",
    body: ({ dates }) => buildUpload("file", buildCalendarFile(dates)),
  }),
  defineRequest("POST /calendar/sources", {
    weight: 2,
    actor: "crew",
    body: ({ dates }) => ({ kind: "device" as const, name: "Phone", dates }),
  }),
  defineRequest("PUT /calendar/sources/{id}", {
    weight: 2,
    actor: "crew",
    subject: selectCrewRecords("calendar_sources", "kind = 'device'"),
    body: ({ dates }) => ({ dates }),
  }),
  defineRequest("POST /calendar/subscriptions", {
    weight: 1,
    actor: "crew",
    body: ({ market }) => ({ name: "Agent", url: market.cluster.calendarUrl }),
  }),
  defineRequest("POST /calendar/subscriptions/{id}/refresh", {
    weight: 2,
    actor: "crew",
    subject: selectCrewRecords("calendar_sources", "url is not null"),
  }),
  // Removals outweigh additions, since each refresh of a subscription starts a parser process.
  defineRequest("DELETE /calendar/sources/{id}", {
    weight: 5,
    actor: "crew",
    subject: selectCrewRecords("calendar_sources"),
  }),
  defineRequest("POST /diary/confirm", { weight: 2, actor: "crew" }),
  defineRequest("PUT /diary/feed", { weight: 1, actor: "crew" }),
  defineRequest("DELETE /diary/feed", { weight: 1, actor: "crew" }),
];
