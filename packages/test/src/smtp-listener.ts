import { once } from "node:events";
import type { AddressInfo } from "node:net";
import { text } from "node:stream/consumers";

import { SMTPServer } from "smtp-server";

export interface SmtpListener {
  url: string;
  /** Returns the raw messages delivered to the address `to`, oldest first. */
  listMessages(to: string): string[];
  stop(): Promise<void>;
  /** Listens again on the same port after `stop`. */
  restart(): Promise<void>;
}

/** Starts a real SMTP server on a free loopback port. */
export async function startSmtpListener(): Promise<SmtpListener> {
  const deliveries: { to: string; message: string }[] = [];

  async function startSmtpServer(port: number): Promise<SMTPServer> {
    const smtpServer = new SMTPServer({
      disabledCommands: ["AUTH", "STARTTLS"],
      disableReverseLookup: true,
      async onData(stream, { envelope }, acknowledge) {
        // The stream fails if the client is killed before it has sent the whole message.
        const message = await text(stream).catch(() => null);
        if (message === null) return;
        for (const { address } of envelope.rcptTo) deliveries.push({ to: address, message });
        acknowledge();
      },
    });
    // A client that is killed during a session resets its connection.
    smtpServer.on("error", () => {});
    await once(smtpServer.listen(port, "127.0.0.1"), "listening");
    return smtpServer;
  }

  let current = await startSmtpServer(0);
  const { port } = current.server.address() as AddressInfo;
  return {
    url: `smtp://127.0.0.1:${port}`,
    listMessages: (to) => deliveries.filter((item) => item.to === to).map((item) => item.message),
    stop: () => new Promise((resolve) => current.close(() => resolve())),
    async restart() {
      current = await startSmtpServer(port);
    },
  };
}
