import type { FastifyRequest } from "fastify";
import { z } from "zod";
import { calendarDateSchema, SUPPORTED_DATES } from "@/domain/calendarDate";
import { idSchema, PROFILE_ID } from "@/domain/ids";
import type { RecordKey } from "@/domain/sync/record";
import { RECORD_KIND_NAMES, RECORD_KINDS } from "@/domain/sync/recordKinds";
import type { Dependencies } from "../dependencies";
import { ApiError } from "../http/apiError";
import type { HttpServer } from "../http/httpServer";
import { countUpload } from "../rateLimits/accountLimits";
import { pushRecords } from "../sync/push";
import { sendRecords } from "../sync/sendRecords";
import { formatPageToken, pageTokenSchema, readRecordPage } from "./recordPages";

const MAX_RECORD_BYTES = 256 * 1024;

const pageQuerySchema = z.strictObject({ page: pageTokenSchema.optional() });

const undatedQuerySchema = pageQuerySchema.transform(({ page }) => ({
  start: page,
  range: SUPPORTED_DATES,
}));

const datedQuerySchema = pageQuerySchema
  .extend({
    date: calendarDateSchema.optional(),
    from: calendarDateSchema.optional(),
    to: calendarDateSchema.optional(),
  })
  .refine(({ date, from, to }) => !(date && (from || to)), "Give a date or a range, not both")
  .refine(({ from, to }) => !from || !to || from <= to, "The range ends before it starts")
  .transform(({ page, date, from, to }) => ({
    start: page,
    range: { from: date ?? from ?? SUPPORTED_DATES.from, to: date ?? to ?? SUPPORTED_DATES.to },
  }));

const COLLECTION_KINDS = RECORD_KIND_NAMES.filter((kind) => kind !== "profile");

const idParamsSchema = z.object({ id: idSchema });
// `pushRecords` validates the fields.
const putBodySchema = z.looseObject({});

export function registerRecordRoutes(server: HttpServer, dependencies: Dependencies): void {
  const store = dependencies.stores.records;

  async function getRecord(accountId: string, key: RecordKey) {
    const [stored] = await store.findRecords(accountId, [key]);
    if (!stored?.record.data) throw new ApiError("not_found");
    return stored.record;
  }

  async function putRecord(request: FastifyRequest & { body: object }, key: RecordKey) {
    const input = { ...request.body, ...key };
    const [result] = await pushRecords(
      dependencies,
      request.accountId,
      [input],
      countUpload(request),
    );
    if (result?.status === "rejected") {
      throw new ApiError("invalid_record", { message: result.reason });
    }
    return result;
  }

  const profileKey: RecordKey = { kind: "profile", id: PROFILE_ID };
  server.get("/v1/profile", ({ accountId }) => getRecord(accountId, profileKey));
  server.put(
    "/v1/profile",
    { bodyLimit: MAX_RECORD_BYTES, schema: { body: putBodySchema } },
    (request) => putRecord(request, profileKey),
  );

  for (const kind of COLLECTION_KINDS) {
    const { path, fieldNames } = RECORD_KINDS[kind];
    const url = `/v1/${path}`;
    const querystring = fieldNames.includes("date") ? datedQuerySchema : undatedQuerySchema;

    server.get(url, { schema: { querystring } }, async ({ accountId, query }, reply) => {
      const { records, nextStart } = await readRecordPage(store, accountId, { kind, ...query });
      const nextPage = nextStart ? formatPageToken(nextStart) : null;
      return sendRecords(reply, { records, nextPage });
    });

    server.get(`${url}/:id`, { schema: { params: idParamsSchema } }, ({ accountId, params }) =>
      getRecord(accountId, { kind, id: params.id }),
    );

    server.put(
      `${url}/:id`,
      { bodyLimit: MAX_RECORD_BYTES, schema: { params: idParamsSchema, body: putBodySchema } },
      (request) => putRecord(request, { kind, id: request.params.id }),
    );
  }
}
