import { once } from "node:events";
import type { AddressInfo } from "node:net";
import { simpleParser, type ParsedMail } from "mailparser";
import { SMTPServer } from "smtp-server";

const USERNAME = "mailer";
const PASSWORD = "p@ss word";

/** A loopback SMTP server that requires authentication and keeps the mail it receives. */
export async function startSmtpServer() {
  const deliveries: { recipients: string[]; mail: ParsedMail }[] = [];
  const server = new SMTPServer({
    disabledCommands: ["STARTTLS"],
    disableReverseLookup: true,
    onAuth({ username, password }, _session, callback) {
      if (username === USERNAME && password === PASSWORD) callback(null, { user: username });
      else callback(new Error("Invalid credentials"));
    },
    onData(stream, { envelope }, callback) {
      simpleParser(stream).then((mail) => {
        deliveries.push({ recipients: envelope.rcptTo.map(({ address }) => address), mail });
        callback();
      }, callback);
    },
  });
  const listener = server.listen(0, "127.0.0.1");
  await once(listener, "listening");
  const { port } = listener.address() as AddressInfo;

  return {
    url: `smtp://${USERNAME}:${encodeURIComponent(PASSWORD)}@127.0.0.1:${port}`,
    deliveries,
    getLatestCode: () => deliveries.at(-1)?.mail.text?.match(/^\d{6}$/m)?.[0],
    close: () => new Promise<void>((resolve) => server.close(() => resolve())),
  };
}
