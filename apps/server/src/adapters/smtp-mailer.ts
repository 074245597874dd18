import { createTransport } from "nodemailer";

import type { Mailer } from "@dailies/core/ports/mailer";

const CONNECTION_TIMEOUT_MS = 10_000;
const SOCKET_TIMEOUT_MS = 60_000;

export function createSmtpMailer(smtpUrl: string, from: string): Mailer {
  const transport = createTransport({
    url: smtpUrl,
    connectionTimeout: CONNECTION_TIMEOUT_MS,
    socketTimeout: SOCKET_TIMEOUT_MS,
  });
  return {
    async sendMail({ to, ...content }) {
      // Nodemailer would parse a string as a list of recipients.
      await transport.sendMail({ ...content, from, to: { name: "", address: to } });
    },
  };
}
