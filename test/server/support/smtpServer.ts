import { once } from "node:events";
import type { AddressInfo } from "node:net";
import { simpleParser, type ParsedMail } from "mailparser";
import { SMTPServer, type SMTPServerOptions } from "smtp-server";

const USERNAME = "mailer";
const PASSWORD = "p@ss word";

/** A loopback SMTP server that requires authentication and keeps the mail it receives. */
export async function startSmtpServer(options: SMTPServerOptions = {}) {
  const deliveries: { recipients: string[]; mail: ParsedMail; isEncrypted: boolean }[] = [];
  const server = new SMTPServer({
    disabledCommands: options.cert ? [] : ["STARTTLS"],
    closeTimeout: 1,
    disableReverseLookup: true,
    onAuth({ username, password }, _session, callback) {
      if (username === USERNAME && password === PASSWORD) callback(null, { user: username });
      else callback(new Error("Invalid credentials"));
    },
    onData(stream, { envelope, secure }, callback) {
      simpleParser(stream).then((mail) => {
        const recipients = envelope.rcptTo.map(({ address }) => address);
        deliveries.push({ recipients, mail, isEncrypted: secure });
        callback();
      }, callback);
    },
    ...options,
  });
  // A client that rejects the certificate drops the connection, which the server emits as an error.
  server.on("error", () => undefined);
  const listener = server.listen(0, "127.0.0.1");
  await once(listener, "listening");
  const { port } = listener.address() as AddressInfo;

  return {
    url: `${options.secure ? "smtps" : "smtp"}://${USERNAME}:${encodeURIComponent(PASSWORD)}@127.0.0.1:${port}`,
    deliveries,
    getLatestCode: () => deliveries.at(-1)?.mail.text?.match(/^\d{6}$/m)?.[0],
    close: () => new Promise<void>((resolve) => server.close(() => resolve())),
  };
}
