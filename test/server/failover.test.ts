import { once } from "node:events";
import { connect, createServer, type AddressInfo, type Socket } from "node:net";
import { sql } from "drizzle-orm";
import { expect, it, onTestFinished } from "vitest";
import { openDatabase } from "@/server/database/connection";
import { createTestDatabase } from "../support/postgres";

/** A loopback proxy to the test database, which can stop forwarding on its open connections. */
async function startDatabaseProxy(databaseUrl: string) {
  const url = new URL(databaseUrl);
  const target = { host: url.hostname, port: Number(url.port || 5432) };
  const sockets: Socket[] = [];
  const server = createServer((clientSocket) => {
    const databaseSocket = connect(target);
    clientSocket.pipe(databaseSocket).pipe(clientSocket);
    for (const socket of [clientSocket, databaseSocket]) {
      sockets.push(socket.on("error", () => socket.destroy()));
    }
  });
  await once(server.listen(0, "127.0.0.1"), "listening");
  onTestFinished(() => {
    server.close();
    for (const socket of sockets) socket.destroy();
  });

  url.host = `127.0.0.1:${(server.address() as AddressInfo).port}`;
  return { url: url.href, stopForwarding: () => sockets.forEach((socket) => socket.unpipe()) };
}

it("replaces a full pool of connections that stop answering", async () => {
  const testDatabase = await createTestDatabase();
  onTestFinished(testDatabase.drop);
  const proxy = await startDatabaseProxy(testDatabase.url);
  const database = openDatabase(proxy.url, () => undefined);
  onTestFinished(() => database.$client.end());

  async function runOnEveryConnection() {
    const transactions = Array.from({ length: database.$client.options.max }, () =>
      database.transaction((transaction) => transaction.execute(sql`select 1`)),
    );
    return new Set((await Promise.allSettled(transactions)).map(({ status }) => status));
  }

  await runOnEveryConnection();
  proxy.stopForwarding();
  expect(await runOnEveryConnection()).toContain("rejected");
  expect(await runOnEveryConnection()).toEqual(new Set(["fulfilled"]));
});
