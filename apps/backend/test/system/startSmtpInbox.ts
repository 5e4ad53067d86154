import { once } from "node:events";
import { text } from "node:stream/consumers";

import { createFakeMailSender } from "@twotide/dev-backend/fakes/fakeMailSender";
import { SMTPServer } from "smtp-server";

/** A real SMTP server on a loopback port, which keeps the mails that it receives. */
export async function startSmtpInbox() {
  const mailbox = createFakeMailSender();
  const smtpServer = new SMTPServer({
    disabledCommands: ["AUTH", "STARTTLS"],
    disableReverseLookup: true,
    async onData(stream, { envelope }, acceptMail) {
      const message = await text(stream);
      const body = message.slice(message.indexOf("\r\n\r\n"));
      await mailbox.sendMail({ to: envelope.rcptTo[0].address, subject: "", text: body });
      acceptMail();
    },
  });
  await once(smtpServer.listen(0, "127.0.0.1"), "listening");

  return {
    url: `smtp://127.0.0.1:${smtpServer.server.address().port}`,
    findEmailCode: mailbox.findEmailCode,
    stopServer: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
