import sharp from "sharp";

import { createInvitation } from "@dailies/test/colleagues";
import {
  createCrew,
  createJob,
  createOpenCheckout,
  createPaidBooking,
  createProduction,
  JOB_INPUT,
  requireSuccess,
} from "@dailies/test/fixtures";
import { createReport } from "@dailies/test/moderation";
import type { TestServer, TestUser } from "@dailies/test/server";
import { openThread, sendMessages } from "@dailies/test/threads";

import { requestEmailChange } from "../email-changes/helpers";

export const BEFORE_JOB = "2027-02-15T09:00:00Z";
export const AFTER_JOB = "2027-03-05T00:00:00Z";

// Each side puts its surname into every text that it writes, except its review.
export const CREW = { surname: "Quillfeather", phone: "07700 900741", postcode: "W5 5QA" };
export const PRODUCTION = { surname: "Marchbanks", phone: "020 7946 0852" };

/** Lists the tables of every schema that hold one of `texts`, as text or as bytes. */
export async function listTablesContaining(server: TestServer, texts: string[]): Promise<string[]> {
  const patterns = texts.flatMap((text) => [`%${text}%`, `%${Buffer.from(text).toString("hex")}%`]);
  const tables = await server.query<{ name: string }>(
    `select format('%I.%I', schemaname, tablename) as name from pg_tables
     where schemaname not in ('pg_catalog', 'information_schema') order by name`,
  );
  const matches = await server.query<{ name: string }>(
    tables
      .map(
        ({ name }) =>
          `select '${name}' as name from ${name} as record where record::text ilike any($1)`,
      )
      .join(" union "),
    [patterns],
  );
  return matches.map(({ name }) => name).sort();
}

async function createImageForm(field: string, values: Record<string, string> = {}) {
  const image = await sharp({
    create: { width: 500, height: 500, channels: 3, background: "grey" },
  })
    .jpeg()
    .toBuffer();
  const form = new FormData();
  form.set(field, new File([new Uint8Array(image)], `${CREW.surname}.jpg`, { type: "image/jpeg" }));
  for (const [name, value] of Object.entries(values)) form.set(name, value);
  return form;
}

async function createFullCrew(server: TestServer): Promise<TestUser> {
  const text = `Zara ${CREW.surname}`;
  const crew = await createCrew(server, {
    displayName: text,
    homePostcode: CREW.postcode,
    kit: [{ name: text, dailyHirePence: 50_00 }],
    showreelUrl: `vimeo.com/${CREW.surname}`,
    tradingName: text,
    tradingAddress: text,
  });
  await requireSuccess(crew.patch("/me", { phone: CREW.phone, name: text }));
  await requireSuccess(crew.put("/profile/bio", { bio: text }));
  await requireSuccess(crew.put("/profile/photo", await createImageForm("photo")));
  await requireSuccess(crew.post("/profile/credits", { title: text, role: text, year: 2025 }));
  await requireSuccess(
    crew.put("/badges/insurance", await createImageForm("document", { expiresOn: "2028-01-01" })),
  );
  await requireSuccess(crew.put("/unavailable/2027-06-01"));
  await requireSuccess(
    crew.post("/day-blocks", { kind: "dates", dates: ["2027-06-02"], note: text }),
  );
  await requireSuccess(crew.post("/outside-pencils", { dates: ["2027-06-03"], note: text }));
  await requireSuccess(
    crew.post("/calendar/sources", { kind: "file", name: text, dates: ["2027-06-04"] }),
  );
  await requireSuccess(crew.put("/diary/feed"));
  return crew;
}

/** Builds two accounts with every kind of data, and leaves the clock after their paid booking. */
export async function createFullHistory(server: TestServer) {
  const crewText = `Zara ${CREW.surname}`;
  const productionText = `Ivo ${PRODUCTION.surname}`;
  const crew = await createFullCrew(server);
  const production = await createProduction(server, {
    name: productionText,
    billingAddress: productionText,
  });
  await requireSuccess(production.patch("/me", { name: productionText, phone: PRODUCTION.phone }));
  await requireSuccess(production.put(`/crew-list/${crew.userId}`, { note: "A private note" }));

  const shoot = await requireSuccess(
    production.post("/shoots", {
      ...JOB_INPUT,
      name: productionText,
      description: productionText,
      poNumber: productionText,
      roles: [JOB_INPUT],
    }),
  );
  const job = await requireSuccess(production.get(`/jobs/${shoot.roles[0].id}`));
  await requireSuccess(crew.post(`/jobs/${job.id}/applications`, { note: crewText }));
  const { booking } = await createPaidBooking(server, {
    crew,
    production,
    job,
    pencilInput: { kit: [{ name: crewText }] },
  });
  await requireSuccess(
    production.put(`/shoots/${shoot.id}/call-sheets/${job.dates[0]}`, {
      address: productionText,
      notes: PRODUCTION.phone,
      callTimes: { [booking.id]: "07:30" },
    }),
  );
  await requireSuccess(crew.post(`/bookings/${booking.id}/cancellation`, { reason: crewText }));
  await requireSuccess(
    production.post(`/bookings/${booking.id}/cancellation/answer`, {
      isAgreed: false,
      answer: productionText,
    }),
  );

  const thread = await openThread(production, { job, crew });
  const fromCrew = await sendMessages(
    server,
    crew,
    thread,
    `${crewText} ${CREW.phone} ${crew.email}`,
  );
  const fromProduction = await sendMessages(
    server,
    production,
    thread,
    `${productionText} ${PRODUCTION.phone} ${production.email}`,
  );
  await createReport(production, "crew", crew.userId, productionText);
  await createReport(production, "message", fromCrew.message.id);
  await createReport(crew, "production", job.companyId, crewText);
  await createReport(crew, "job", job.id);
  await createReport(crew, "message", fromProduction.message.id);

  await server.setClock(AFTER_JOB);
  const otherProduction = await createProduction(server);
  const otherCompany = await requireSuccess(otherProduction.get("/company"));
  await requireSuccess(crew.put(`/blocks/${otherCompany.id}`));
  for (const user of [crew, production]) {
    await requireSuccess(
      user.post(`/bookings/${booking.id}/reviews`, { stars: 4, text: "A good day." }),
    );
    await requireSuccess(user.put("/alert-prefs", { pushToken: user.userId }));
    await requireSuccess(server.anonymous.post("/sign-in/codes", { email: user.email }));
    await requestEmailChange(server, user, `new-${user.email}`);
    await createInvitation(otherProduction, user);
  }
  const openJob = await createJob(production, { title: productionText, dates: ["2027-04-01"] });
  const { pencil: openPencil } = await createOpenCheckout(server, {
    crew,
    production,
    job: openJob,
  });
  await server.drainTasks();
  return { crew, production, shoot, job, booking, thread, openJob, openPencil };
}
