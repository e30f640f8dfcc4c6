import { expect, it } from "vitest";
import { seedLifetimePurchase } from "@/dev/server/seedAccount";
import { FREE_ENTITLEMENT } from "@/domain/entitlement";
import { expectApiError } from "../support/assertions";
import { describeOnBothStores } from "../support/contractSuite";
import { createSampleRecords, DEVICE_B } from "../support/recordFixtures";
import { createSampleRequest } from "../support/sampleRequests";
import type { Route, TestUser } from "../support/testApi";

const PUBLIC_URLS = [
  "/delete-account",
  "/health",
  "/privacy",
  "/terms",
  "/v1/auth/account-status",
  "/v1/auth/code",
  "/v1/auth/confirm",
  "/v1/auth/nonce",
  "/v1/auth/password-reset",
  "/v1/auth/password-reset/confirm",
  "/v1/auth/platform",
  "/v1/auth/sign-in",
  "/v1/auth/sign-up",
];

/** The reply, with the values that differ between any two accounts masked. */
async function callRoute(user: TestUser, route: Route) {
  const { url, body } = createSampleRequest(route);
  const response = await user.request(route.method, url, body);
  const text = response.body
    .replaceAll(user.account.id, "<id>")
    .replaceAll(String(user.account.email), "<email>")
    .replace(/[0-9a-f]{32}/, "<epoch>");
  return { route, statusCode: response.statusCode, text };
}

describeOnBothStores("account isolation", (api) => {
  const listPrivateRoutes = () => api.routes.filter((route) => !route.isPublic);

  async function signUpPaidUser() {
    const user = await api.signUp();
    await seedLifetimePurchase(api.dependencies.stores, user.account.id);
    return user;
  }

  /** Calls each route from an account of its own, which is deleted afterwards. */
  async function probeEveryRoute() {
    const replies = [];
    for (const route of listPrivateRoutes()) {
      const user = await signUpPaidUser();
      replies.push(await callRoute(user, route));
      await api.dependencies.stores.accounts.deleteAccount(user.account.id, []);
    }
    return replies;
  }

  it("exposes only the listed routes without a session", () => {
    const publicUrls = api.routes.filter((route) => route.isPublic).map((route) => route.url);
    expect(publicUrls.sort()).toEqual(PUBLIC_URLS);
  });

  it.each([{}, { authorization: "Bearer unknown" }])(
    "refuses every other route with the headers %j",
    async (headers) => {
      for (const route of listPrivateRoutes()) {
        const response = await api.server.inject({
          method: route.method,
          headers,
          ...createSampleRequest(route),
        });
        expectApiError(response, 401, "unauthorized");
      }
    },
  );

  it("neither reveals nor changes another account's records with the same ids", async () => {
    const repliesWithoutOwner = await probeEveryRoute();
    expect(repliesWithoutOwner.filter((reply) => reply.statusCode === 400)).toEqual([]);

    const owner = await signUpPaidUser();
    await owner.push(
      createSampleRecords().map((record) => ({ ...record, updatedAt: 5000, deviceId: DEVICE_B })),
    );
    const readRoutes = listPrivateRoutes().filter((route) => route.method === "GET");
    const readOwnerState = () => Promise.all(readRoutes.map((route) => callRoute(owner, route)));
    const ownerState = await readOwnerState();
    expect(ownerState.filter((reply) => reply.statusCode !== 200)).toEqual([]);

    expect(await probeEveryRoute()).toEqual(repliesWithoutOwner);
    const otherUser = await api.signUp();
    await otherUser.push(
      createSampleRecords().map((record) => ({ ...record, updatedAt: 9000, data: null })),
    );
    expect(await readOwnerState()).toEqual(ownerState);
  });

  it("resolves concurrent requests to their own accounts", async () => {
    const users = [await api.signUp(), await api.signUp(), await api.signUp()];
    const callers = [{ headers: { authorization: "Bearer unknown" } }, ...users.reverse()];
    const responses = await Promise.all(
      callers.map(({ headers }) => api.server.inject({ url: "/v1/account", headers })),
    );
    expect(responses.map((response) => response.json().id)).toEqual([
      undefined,
      ...users.map((user) => user.account.id),
    ]);
  });

  it("lets no route set the caller's tier without a receipt", async () => {
    for (const route of listPrivateRoutes()) {
      const { url, body } = createSampleRequest(route);
      if (!body || url === "/v1/purchases") continue;
      const user = await api.signUp();
      await user.request(route.method, url, { ...body, tier: "paid", tierSource: "lifetime" });
      expect((await user.request("GET", "/v1/entitlement")).json()).toEqual(FREE_ENTITLEMENT);
    }
  });
});
