import { z } from "zod";
import { entitlementSchema } from "../entitlement";

/** What the device holds as proof of a purchase. The server believes only the store's answer. */
export const receiptSchema = z.object({
  store: z.string().min(1).max(32),
  productId: z.string().min(1).max(128),
  /** Apple's signed transaction, or Google's purchase token. */
  token: z
    .string()
    .max(16_384)
    .regex(/^[\w-][\x21-\x7e]*$/),
});

/** `ended` covers expiry, refund, pause and a failed renewal past its grace period. */
const purchaseStatusSchema = z.enum(["pending", "active", "ended"]);

export const receiptResponseSchema = z.object({
  status: purchaseStatusSchema,
  entitlement: entitlementSchema,
});

export type Receipt = z.infer<typeof receiptSchema>;
export type PurchaseStatus = z.infer<typeof purchaseStatusSchema>;
export type ReceiptResponse = z.infer<typeof receiptResponseSchema>;
