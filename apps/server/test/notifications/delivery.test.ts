import { afterAll, describe, expect, test } from "vitest";

import { notifyUsers } from "@dailies/core/notifications/notify";
import { sendNotificationMail } from "@dailies/core/notifications/send-mail";
import { runTransaction } from "@dailies/core/transaction";
import { createLogger } from "@dailies/logger/logger";
import { MAX_PUSH_TOKENS_PER_USER } from "@dailies/rules/alert-prefs";
import { HOUR_MS } from "@dailies/rules/dates";
import {
  completeProviderPage,
  createCrew,
  createJob,
  createOfferedPencil,
  createOpenCheckout,
  createProduction,
  listNotifications,
  requireSuccess,
} from "@dailies/test/fixtures";
import { startGorushListener } from "@dailies/test/gorush-listener";
import { startTestServer } from "@dailies/test/server";
import { startSmtpListener } from "@dailies/test/smtp-listener";

import { createGorushPushSender } from "../../src/adapters/gorush-push-sender";
import { createSmtpMailer } from "../../src/adapters/smtp-mailer";
import { readMatchingMail, registerDevice } from "./helpers";

const logger = createLogger("silent");
const smtp = await startSmtpListener();
const relay = await startGorushListener();
const server = await startTestServer({
  logger,
  mailer: createSmtpMailer(smtp.url, "Dailies <bookings@dailies.example>"),
  pushSender: createGorushPushSender({ ...relay, iosBundleId: "uk.dailies.app", logger }),
});
const production = await createProduction(server);
const job = await createJob(production, { places: 10 });
await server.drainTasks();
afterAll(async () => {
  await server.stop();
  await Promise.all([smtp.stop(), relay.stop()]);
});

/** Unlike `drainTasks`, also runs tasks whose retry is delayed. */
async function waitForRetries(): Promise<void> {
  await expect
    .poll(async () => {
      await server.query("update pgboss.job set start_after = now() where state = 'retry'");
      await server.drainTasks();
      return server.query("select name from pgboss.job where state < 'completed'");
    })
    .toEqual([]);
}

describe("mail", () => {
  test("while the SMTP server is down the request succeeds, and the mail follows once", async () => {
    await smtp.stop();
    const { crew } = await createOfferedPencil(server, { production, job });
    expect(await server.readMail(crew.email)).toEqual([]);

    await smtp.restart();
    await waitForRetries();
    expect(smtp.listMessages(crew.email)).toEqual([
      expect.stringContaining("Subject: Northlight has pencilled you"),
    ]);
  });

  test("a reminder that is overtaken by payment is dropped", async () => {
    const { crew, pencil, checkout } = await createOpenCheckout(server, { production, job });
    await server.drainTasks();
    await smtp.stop();
    await server.setClock(new Date(Date.parse(pencil.expiresAt) - HOUR_MS));
    expect(await listNotifications(server, crew, "pencil_expiring")).toHaveLength(1);

    await requireSuccess(completeProviderPage(server, checkout.url));
    await server.drainTasks();
    await smtp.restart();
    await waitForRetries();

    expect(await readMatchingMail(server, crew, "expires soon")).toEqual([]);
    expect(await readMatchingMail(server, crew, "booked and paid you")).toHaveLength(1);
  });

  test("a task that runs again sends no second mail", async () => {
    const { crew } = await createOfferedPencil(server, { production, job });
    const [{ id }] = await listNotifications(server, crew);
    await sendNotificationMail(server.context, {
      notificationId: id,
      userId: crew.userId,
      kind: "pencils",
    });
    expect(smtp.listMessages(crew.email)).toHaveLength(1);
  });

  test("the SMTP message has a stable id and the one-click unsubscribe headers", async () => {
    const { crew } = await createOfferedPencil(server, { production, job });
    const [{ id }] = await listNotifications(server, crew);
    const unfolded = String(smtp.listMessages(crew.email)[0]).replaceAll("\r\n ", " ");

    expect(unfolded).toContain(`Message-ID: <${id}.${crew.userId}@127.0.0.1>`);
    expect(unfolded).toContain(
      `List-Unsubscribe: <${server.url}/unsubscribe/${crew.userId}.pencils.`,
    );
    expect(unfolded).toContain("List-Unsubscribe-Post: List-Unsubscribe=One-Click");
  });

  test("a name appears as typed and never as markup", async () => {
    const name = "Siân & Łukasz O'Neill <b>";
    const { crew } = await createOfferedPencil(server, {
      production: await createProduction(server, { name }),
    });
    const [mail] = await server.readMail(crew.email);

    expect(mail).toMatchObject({
      subject: `${name} has pencilled you`,
      text: expect.stringContaining(name),
    });
    expect(mail?.html).not.toContain("<b>");
  });
});

describe("push", () => {
  async function offerPencilToDevices(tokens: string[]) {
    const crew = await createCrew(server);
    for (const token of tokens) await registerDevice(crew, token);
    const scenario = await createOfferedPencil(server, { crew, production, job });
    await server.drainTasks();
    return scenario;
  }

  test("an APNs token is sent with the bundle id and the screen's path", async () => {
    const token = "a1".repeat(32);
    const { crew, pencil } = await offerPencilToDevices([token]);
    expect(relay.listDelivered(token)).toMatchObject([
      {
        platform: 1,
        topic: "uk.dailies.app",
        title: "Northlight has pencilled you",
        data: { body: { userId: crew.userId, path: `/pencils/${pencil.id}` } },
      },
    ]);
  });

  test("an FCM token is sent without a topic, which would broadcast it", async () => {
    await offerPencilToDevices(["fcm:android"]);
    const [notification] = relay.listDelivered("fcm:android");
    expect(notification).toMatchObject({ platform: 2 });
    expect(notification).not.toHaveProperty("topic");
  });

  test.each(["Unregistered", "BadDeviceToken", "Requested entity was not found."])(
    "a token that is reported as %s is dropped",
    async (error) => {
      relay.errorsByToken.set("fcm:invalid", error);
      const { crew } = await offerPencilToDevices(["fcm:valid", "fcm:invalid"]);
      expect((await crew.get("/alert-prefs")).body).toMatchObject({
        deviceCount: 1,
        pushToken: "fcm:valid",
      });
    },
  );

  test("a retry reaches only the device that failed", async () => {
    relay.errorsByToken.set("fcm:failing", "ServiceUnavailable");
    await offerPencilToDevices(["fcm:working", "fcm:failing"]);
    relay.errorsByToken.delete("fcm:failing");
    await waitForRetries();

    expect(relay.listDelivered("fcm:working")).toHaveLength(1);
    expect(relay.listDelivered("fcm:failing")).toHaveLength(1);
  });

  test("a push that is queued while the relay is down follows once", async () => {
    relay.isAvailable = false;
    await offerPencilToDevices(["fcm:delayed"]);
    relay.isAvailable = true;
    await waitForRetries();
    expect(relay.listDelivered("fcm:delayed")).toHaveLength(1);
  });

  test("a queued push is dropped when another user takes over the device", async () => {
    relay.isAvailable = false;
    await offerPencilToDevices(["fcm:shared"]);
    await registerDevice(await server.signIn(), "fcm:shared");
    relay.isAvailable = true;
    await waitForRetries();
    expect(relay.listDelivered("fcm:shared")).toEqual([]);
  });

  test("a job alert reaches more devices than one relay request holds", async () => {
    const userCount = 11;
    for (let userIndex = 0; userIndex < userCount; userIndex++) {
      const crew = await createCrew(server, { payoutsEnabled: false });
      for (let index = 0; index < MAX_PUSH_TOKENS_PER_USER; index++) {
        await registerDevice(crew, `fcm:audience-${userIndex}-${index}`);
      }
    }
    await createJob(production);
    await server.drainTasks();
    expect(relay.listDelivered("fcm:audience")).toHaveLength(userCount * MAX_PUSH_TOKENS_PER_USER);
  });
});

test("a rolled-back event sends no mail and no push", async () => {
  const crew = await createCrew(server);
  const token = await registerDevice(crew);
  const transaction = runTransaction(server.context, async (tx) => {
    await notifyUsers(tx, [crew.userId], { type: "job_filled", jobId: job.id });
    throw new Error("Rollback");
  });

  await expect(transaction).rejects.toThrow("Rollback");
  expect(await server.readMail(crew.email)).toEqual([]);
  expect(relay.listDelivered(token)).toEqual([]);
});
