import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import type { SMTPServerOptions } from "smtp-server";
import { beforeAll, describe, expect, it, onTestFinished } from "vitest";
import { createTestDatabase, type TestDatabase } from "../support/postgres";
import { issueCertificate } from "./support/certificates";
import { fetchApi } from "./support/httpClient";
import { startProductionServer } from "./support/productionServer";
import { startSmtpServer } from "./support/smtpServer";
import { generateEmail } from "./support/testApi";

const { privateKey, certificate } = issueCertificate("Test SMTP server", [
  { extname: "subjectAltName", array: [{ ip: "127.0.0.1" }] },
]);
const TLS_OPTIONS = {
  key: privateKey.export({ type: "pkcs8", format: "pem" }),
  cert: certificate.toString(),
};

let database: TestDatabase;
let certificatePath: string;

beforeAll(async () => {
  database = await createTestDatabase();
  const directory = await mkdtemp(path.join(tmpdir(), "wheypoint-mail-"));
  certificatePath = path.join(directory, "certificate.pem");
  await writeFile(certificatePath, TLS_OPTIONS.cert);
  return () => Promise.all([database.drop(), rm(directory, { recursive: true })]);
});

/** Asks a production server for a code, which it sends to an SMTP server with `smtpOptions`. */
async function requestCode(smtpOptions: SMTPServerOptions, settings: Record<string, string> = {}) {
  const smtpServer = await startSmtpServer(smtpOptions);
  onTestFinished(smtpServer.close);
  const server = await startProductionServer(database.url, {
    SMTP_URL: smtpServer.url,
    ...settings,
  });
  onTestFinished(async () => void (await server.stop("SIGKILL")));

  const response = await fetchApi("POST", `${server.url}/v1/auth/code`, { email: generateEmail() });
  const { code: errorCode } = await response.json();
  return { status: response.status, errorCode, deliveries: smtpServer.deliveries };
}

const MAIL_FAILURE = { status: 503, errorCode: "mail_failed", deliveries: [] };

describe.each([
  { protocol: "TLS", secure: true },
  { protocol: "STARTTLS", secure: false },
])("an SMTP server with $protocol", ({ secure }) => {
  it("gets the mail over an encrypted connection", async () => {
    const settings = { NODE_EXTRA_CA_CERTS: certificatePath };
    expect(await requestCode({ ...TLS_OPTIONS, secure }, settings)).toMatchObject({
      status: 202,
      deliveries: [{ isEncrypted: true }],
    });
  });

  it("gets no mail if its certificate is not trusted", async () => {
    expect(await requestCode({ ...TLS_OPTIONS, secure })).toEqual(MAIL_FAILURE);
  });
});

it("reports an SMTP server that refuses the recipient", async () => {
  const result = await requestCode({
    onRcptTo: (_address, _session, callback) => callback(new Error("No such mailbox")),
  });
  expect(result).toEqual(MAIL_FAILURE);
});

it("reports an SMTP server that stops answering", async () => {
  expect(await requestCode({ onRcptTo: () => undefined })).toEqual(MAIL_FAILURE);
});
