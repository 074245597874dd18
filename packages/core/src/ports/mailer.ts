export interface Mail {
  /** From `formatMessageId`. A retry must repeat it, so that a mailbox can merge the copies. */
  messageId: string;
  to: string;
  subject: string;
  text: string;
  html: string;
  headers?: Record<string, string>;
}

export interface Mailer {
  /** Rejects unless the mail server accepted `mail`. Call it from a task, which is retried. */
  sendMail(mail: Mail): Promise<void>;
}
