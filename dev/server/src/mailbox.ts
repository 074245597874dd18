import type { Mail, Mailer } from "@dailies/core/ports/mailer";

export interface Mailbox extends Mailer {
  /** Returns the mail sent to the address `to`, or to anyone if it is omitted, oldest first. */
  listMail(to?: string): Mail[];
  clear(): void;
}

/** Keeps mail in memory after passing it to `forwardMail`. A rejection there fails the send. */
export function createMailbox(forwardMail?: (mail: Mail) => void | Promise<void>): Mailbox {
  const sentMail: Mail[] = [];
  return {
    async sendMail(mail) {
      await forwardMail?.(mail);
      sentMail.push(mail);
    },
    listMail: (to) => sentMail.filter((mail) => !to || mail.to.toLowerCase() === to.toLowerCase()),
    clear() {
      sentMail.length = 0;
    },
  };
}

export function printMail({ to, subject, text }: Mail): void {
  console.log(`\nMail to ${to}: ${subject}\n${text.trim().replace(/^/gm, "  │ ")}\n`);
}
