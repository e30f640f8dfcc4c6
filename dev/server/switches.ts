import { setTimeout as sleep } from "node:timers/promises";
import { z } from "zod";
import { ApiError } from "@/server/http/apiError";
import type { HttpServer } from "@/server/http/httpServer";

const switchesSchema = z.object({
  delayMs: z.int().min(0).max(120_000),
  offline: z.boolean(),
  unauthorized: z.boolean(),
});

export type Switches = z.infer<typeof switchesSchema>;

/** Simulates a slow, unreachable or refusing server on `/v1`. A PUT may omit any switch. */
export function registerSwitches(server: HttpServer): void {
  const switches: Switches = { delayMs: 0, offline: false, unauthorized: false };

  server.get("/dev/switches", async () => switches);
  server.put("/dev/switches", { schema: { body: switchesSchema.partial() } }, async ({ body }) =>
    Object.assign(switches, body),
  );

  server.addHook("onRequest", async (request, reply) => {
    if (!request.url.startsWith("/v1/")) return;
    if (switches.delayMs > 0) await sleep(switches.delayMs, undefined, { ref: false });
    if (switches.offline) {
      reply.hijack();
      request.socket.destroy();
    } else if (switches.unauthorized) {
      throw new ApiError("unauthorized");
    }
  });
}
