import { randomUUID } from "node:crypto";
import { CODE_LENGTH } from "@/domain/account";
import type { Mail, Mailer } from "@/server/mail/mailer";

const CODE_PATTERN = new RegExp(`^\\d{${CODE_LENGTH}}$`, "m");

/** `sentAt` is epoch milliseconds. */
export type DevMail = Mail & { id: string; code: string | null; sentAt: number };

export type Mailbox = Mailer & {
  /** Newest first. */
  listMail(to?: string): DevMail[];
};

/** A mailer that keeps mail in memory. */
export function createMailbox({ printMail }: { printMail: boolean }): Mailbox {
  const mails: DevMail[] = [];
  return {
    async sendMail(mail) {
      const code = mail.text.match(CODE_PATTERN)?.[0] ?? null;
      mails.unshift({ id: randomUUID(), ...mail, code, sentAt: Date.now() });
      if (printMail) console.log(`Mail to ${mail.to}: ${mail.subject}`);
    },
    listMail: (to) => mails.filter((mail) => !to || mail.to === to.trim().toLowerCase()),
  };
}
