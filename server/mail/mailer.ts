export type Mail = { to: string; subject: string; text: string };

export type Mailer = {
  /** Resolves once the mail server has accepted `mail`. */
  sendMail(mail: Mail): Promise<void>;
};
