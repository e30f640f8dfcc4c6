import { createTransport } from "nodemailer";
import type { Mailer } from "./mailer";

const SMTP_TIMEOUT_MS = 10_000;
const LOOPBACK_HOSTS = ["localhost", "127.0.0.1", "[::1]"];

/** Mail carries sign-in codes, so TLS is required unless the SMTP server is on loopback. */
export function createSmtpMailer(smtpUrl: string, fromAddress: string): Mailer {
  const transport = createTransport({
    url: smtpUrl,
    requireTLS: !LOOPBACK_HOSTS.includes(new URL(smtpUrl).hostname),
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });

  return {
    async sendMail(mail) {
      await transport.sendMail({ ...mail, from: { name: "Wheypoint", address: fromAddress } });
    },
  };
}
