import { AxiosError, type AxiosResponse } from "axios";
import { describe, expect, it, vi } from "vitest";
import { PRODUCT_IDS } from "@/domain/billing/plans";
import { FREE_ENTITLEMENT } from "@/domain/entitlement";
import type { StoreBillingModule } from "@/modules/store-billing";
import { createPurchaseFlow } from "./purchaseFlow";
import { createStoreBilling } from "./storeBilling";

const ACCOUNT_ID = "account-id";
const PURCHASE = { id: "1", productId: PRODUCT_IDS.yearly, token: "signed-transaction" };
const ACTIVE_RESPONSE = { status: "active", entitlement: { ...FREE_ENTITLEMENT, tier: "paid" } };

function createApiError(code: string): AxiosError {
  const response = { data: { code, message: "" } } as AxiosResponse;
  return new AxiosError(code, undefined, undefined, undefined, response);
}

/** The real flow and adapter, between a stubbed native module and a stubbed server. */
function createTestFlow() {
  const nativeModule = {
    purchase: vi.fn().mockResolvedValue({ status: "purchased", purchases: [PURCHASE] }),
    getPurchases: vi.fn().mockResolvedValue([PURCHASE]),
    syncPurchases: vi.fn().mockResolvedValue(true),
    finishPurchase: vi.fn().mockResolvedValue(undefined),
  };
  const submitReceipt = vi.fn().mockResolvedValue(ACTIVE_RESPONSE);
  const saveEntitlement = vi.fn();
  const billing = createStoreBilling(nativeModule as unknown as StoreBillingModule, "apple");
  const flow = createPurchaseFlow({
    billing,
    accountId: ACCOUNT_ID,
    submitReceipt,
    saveEntitlement,
  });
  return { flow, nativeModule, submitReceipt, saveEntitlement };
}

describe("buyProduct", () => {
  it.each([
    [PRODUCT_IDS.monthly, true],
    [PRODUCT_IDS.lifetime, false],
  ])("tags %s with the account id", async (productId, isSubscription) => {
    const { flow, nativeModule } = createTestFlow();
    await flow.buyProduct(productId);
    expect(nativeModule.purchase).toHaveBeenCalledWith(productId, isSubscription, ACCOUNT_ID);
  });

  it("caches the server's answer to the receipt, then finishes the purchase", async () => {
    const { flow, nativeModule, submitReceipt, saveEntitlement } = createTestFlow();
    const { id, productId, token } = PURCHASE;
    expect(await flow.buyProduct(productId)).toBe("active");
    expect(submitReceipt).toHaveBeenCalledWith({ store: "apple", productId, token });
    expect(saveEntitlement).toHaveBeenCalledWith(ACTIVE_RESPONSE.entitlement);
    expect(nativeModule.finishPurchase).toHaveBeenCalledWith(id);
  });

  it.each([
    ["cancelled", "cancelled"],
    ["pending", "awaitingApproval"],
  ])("leaves the tier alone when the store says %s", async (status, expected) => {
    const { flow, nativeModule, saveEntitlement } = createTestFlow();
    nativeModule.purchase.mockResolvedValue({ status, purchases: [] });
    expect(await flow.buyProduct(PURCHASE.productId)).toBe(expected);
    expect(saveEntitlement).not.toHaveBeenCalled();
  });

  it("reports a store error as failed", async () => {
    const { flow, nativeModule } = createTestFlow();
    nativeModule.purchase.mockRejectedValue(new Error("responseCode 6"));
    expect(await flow.buyProduct(PURCHASE.productId)).toBe("failed");
  });

  it("registers a pending purchase with the server, without finishing it", async () => {
    const { flow, nativeModule, submitReceipt } = createTestFlow();
    nativeModule.purchase.mockResolvedValue({ status: "pending", purchases: [PURCHASE] });
    submitReceipt.mockResolvedValue({ status: "pending", entitlement: FREE_ENTITLEMENT });
    await flow.buyProduct(PURCHASE.productId);
    expect(submitReceipt).toHaveBeenCalledOnce();
    expect(nativeModule.finishPurchase).not.toHaveBeenCalled();
  });

  it("restores a product that is already owned", async () => {
    const { flow, nativeModule } = createTestFlow();
    nativeModule.purchase.mockResolvedValue({ status: "alreadyOwned", purchases: [] });
    expect(await flow.buyProduct(PURCHASE.productId)).toBe("active");
  });

  it.each([
    [new AxiosError("Network Error"), "unconfirmed"],
    [createApiError("store_unavailable"), "unconfirmed"],
    [createApiError("rate_limited"), "unconfirmed"],
    [createApiError("unauthorized"), "unconfirmed"],
    [createApiError("invalid_receipt"), "refused"],
  ])("leaves the purchase unfinished after %s", async (error, expected) => {
    const { flow, nativeModule, submitReceipt } = createTestFlow();
    submitReceipt.mockRejectedValue(error);
    expect(await flow.buyProduct(PURCHASE.productId)).toBe(expected);
    expect(nativeModule.finishPurchase).not.toHaveBeenCalled();
  });

  it("succeeds although finishing fails", async () => {
    const { flow, nativeModule } = createTestFlow();
    nativeModule.finishPurchase.mockRejectedValue(new Error("StoreKit is unavailable"));
    expect(await flow.buyProduct(PURCHASE.productId)).toBe("active");
  });
});

describe("restorePurchases", () => {
  it("reports a dismissed password prompt", async () => {
    const { flow, nativeModule } = createTestFlow();
    nativeModule.syncPurchases.mockResolvedValue(false);
    expect(await flow.restorePurchases()).toBe("restoreCancelled");
  });

  it("reports an unreachable store", async () => {
    const { flow, nativeModule } = createTestFlow();
    nativeModule.getPurchases.mockRejectedValue(new Error("responseCode 2"));
    expect(await flow.restorePurchases()).toBe("restoreFailed");
  });

  it("finds nothing to restore in an ended purchase", async () => {
    const { flow, submitReceipt } = createTestFlow();
    submitReceipt.mockResolvedValue({ status: "ended", entitlement: FREE_ENTITLEMENT });
    expect(await flow.restorePurchases()).toBe("nothingToRestore");
  });

  it("reports a purchase of another account", async () => {
    const { flow, submitReceipt } = createTestFlow();
    submitReceipt.mockRejectedValue(createApiError("purchase_in_use"));
    expect(await flow.restorePurchases()).toBe("otherAccount");
  });

  it("continues past a refused purchase to an active one", async () => {
    const { flow, nativeModule, submitReceipt } = createTestFlow();
    nativeModule.getPurchases.mockResolvedValue([PURCHASE, { ...PURCHASE, id: "2" }]);
    submitReceipt.mockRejectedValueOnce(createApiError("invalid_receipt"));
    expect(await flow.restorePurchases()).toBe("active");
  });
});

describe("syncPurchases", () => {
  it("completes an interrupted purchase without a password prompt", async () => {
    const { flow, nativeModule } = createTestFlow();
    expect(await flow.syncPurchases()).toBe("active");
    expect(nativeModule.syncPurchases).not.toHaveBeenCalled();
  });

  it("sends a purchase once when the store lists it twice", async () => {
    const { flow, nativeModule, submitReceipt } = createTestFlow();
    nativeModule.getPurchases.mockResolvedValue([PURCHASE, PURCHASE]);
    await flow.syncPurchases();
    expect(submitReceipt).toHaveBeenCalledOnce();
  });
});
