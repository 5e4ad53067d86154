import { createTransport } from "nodemailer";

import type { MailSender } from "../dependencies";

/** Per phase of the SMTP session. The phone waits 15 seconds for the whole request. */
const SMTP_TIMEOUT_MS = 4500;
const LOOPBACK_HOSTS = ["localhost", "127.0.0.1", "::1"];

export function createSmtpMailSender(smtpUrl: string, from: string): MailSender {
  const { protocol, hostname, port, username, password } = new URL(smtpUrl);
  const host = hostname.replace(/^\[|\]$/g, "");
  const isLoopback = LOOPBACK_HOSTS.includes(host);
  const transport = createTransport({
    host,
    port: port ? Number(port) : undefined,
    secure: protocol === "smtps:",
    // Without `requireTLS`, a server that omits STARTTLS would get the password in clear text.
    requireTLS: !isLoopback,
    // A relay on loopback cannot present a valid certificate for that name.
    ignoreTLS: isLoopback,
    auth: username
      ? { user: decodeURIComponent(username), pass: decodeURIComponent(password) }
      : undefined,
    dnsTimeout: SMTP_TIMEOUT_MS,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });

  return {
    async sendMail({ to, subject, text }) {
      // A string would be parsed as a comma-separated list of recipients.
      await transport.sendMail({ from, to: { name: "", address: to }, subject, text });
    },
  };
}
