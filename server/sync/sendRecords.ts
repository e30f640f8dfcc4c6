import type { FastifyReply } from "fastify";
import type { RecordJson } from "./recordStore";

/** Sends `body` as a JSON object, embedding its already serialized `records` as they are. */
export function sendRecords<Body extends { records: RecordJson[] }>(
  reply: FastifyReply,
  body: Body,
): FastifyReply {
  const { records, ...otherFields } = body;
  const otherMembers = Object.entries(otherFields).map(
    ([name, value]) => `,${JSON.stringify(name)}:${JSON.stringify(value)}`,
  );
  return reply
    .type("application/json")
    .send(`{"records":[${records.join(",")}]${otherMembers.join("")}}`);
}
