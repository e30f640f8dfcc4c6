import { z } from "zod";
import { emailSchema, platformSignInRequestSchema } from "@/domain/account";
import type { HttpServer } from "@/server/http/httpServer";
import type { IdentityServer } from "./identityServer";
import type { Mailbox } from "./mailbox";

const mailQuerySchema = z.object({ to: z.string().optional() });
const tokenRequestSchema = platformSignInRequestSchema
  .pick({ provider: true, nonce: true })
  .extend({ email: emailSchema, claims: z.object({ hd: z.string().optional() }).optional() });

export function registerDevRoutes(
  server: HttpServer,
  mailbox: Mailbox,
  identityServer: IdentityServer,
): void {
  server.get("/dev/mail", { schema: { querystring: mailQuerySchema } }, async ({ query }) =>
    mailbox.listMail(query.to),
  );
  server.post("/dev/identity-token", { schema: { body: tokenRequestSchema } }, ({ body }) =>
    identityServer.issueToken(body),
  );
}
