import { receiptSchema, type ReceiptResponse } from "@/domain/billing/receipt";
import type { Dependencies } from "../dependencies";
import type { HttpServer } from "../http/httpServer";
import { enforceRateLimit } from "../rateLimits/rateLimits";
import { confirmReceipt } from "./confirmReceipt";
import { getEntitlement } from "./entitlement";

export function registerBillingRoutes(server: HttpServer, dependencies: Dependencies): void {
  server.get("/v1/entitlement", ({ accountId, log }) =>
    getEntitlement(dependencies, accountId, log),
  );

  server.post(
    "/v1/purchases",
    { schema: { body: receiptSchema } },
    async ({ accountId, body, log }): Promise<ReceiptResponse> => {
      await enforceRateLimit(dependencies, "receipts", accountId);
      const status = await confirmReceipt(dependencies, accountId, body, log);
      return { status, entitlement: await getEntitlement(dependencies, accountId, log) };
    },
  );
}
