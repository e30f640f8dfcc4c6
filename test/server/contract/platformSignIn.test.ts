import { decodeJwt, UnsecuredJWT } from "jose";
import { afterEach, describe, expect, it } from "vitest";
import { runMaintenance } from "@/server/operations/maintenance";
import { expectApiError } from "../support/assertions";
import { describeOnBothStores } from "../support/contractSuite";
import { generateEmail } from "../support/testApi";

describeOnBothStores("platform sign-in", (api) => {
  const submit = (body: object) => api.request("POST", "/v1/auth/platform", body);
  const prepareAppleSignIn = () =>
    api.preparePlatformSignIn({ provider: "apple", email: generateEmail("icloud.com") });

  afterEach(() => {
    api.identityServer.state.isDown = false;
    api.identityServer.state.activeRefreshTokens.clear();
  });

  it.each([
    { provider: "apple", domain: "privaterelay.appleid.com", claims: {} },
    { provider: "google", domain: "gmail.com", claims: {} },
    { provider: "google", domain: "example.test", claims: { hd: "example.test" } },
  ] as const)(
    "returns to the same account with $provider at $domain",
    async ({ domain, ...token }) => {
      const email = generateEmail(domain);
      const { account } = (await api.signInWithPlatform({ ...token, email })).json();
      expect(account).toMatchObject({ email, hasPassword: false });
      expect((await api.signInWithPlatform({ ...token, email })).json().account).toEqual(account);
    },
  );

  describe.each(["apple", "google"] as const)("an address that %s does not control", (provider) => {
    async function signInWithCode(email: string) {
      const { challengeId } = (await api.signInWithPlatform({ provider, email })).json();
      const code = api.mailbox.listMail(email)[0]?.code;
      return api.createUser(await api.request("POST", "/v1/auth/confirm", { challengeId, code }));
    }

    it("gets a challenge instead of a session", async () => {
      const { email } = await api.signUp();
      const response = await api.signInWithPlatform({ provider, email });
      expect([response.statusCode, response.json()]).toEqual([
        202,
        { challengeId: expect.any(String), email },
      ]);
    });

    it("does not own the address while the code is unconfirmed", async () => {
      const email = generateEmail();
      await api.signInWithPlatform({ provider, email });
      await api.signUp(email);
      expect((await api.signInWithPlatform({ provider, email })).statusCode).toBe(202);
    });

    it("joins the address's account once the code is confirmed", async () => {
      const { email, account } = await api.signUp();
      expect((await signInWithCode(email)).account).toEqual(account);
    });

    it("needs no code at the next sign-in", async () => {
      const email = generateEmail();
      const { account } = await signInWithCode(email);
      expect((await api.signInWithPlatform({ provider, email })).json().account).toEqual(account);
    });
  });

  it.each([true, "true"])("joins an account when email_verified is %j", async (isVerified) => {
    const { email, account } = await api.signUp(generateEmail("icloud.com"));
    const response = await api.signInWithPlatform({
      provider: "apple",
      email,
      claims: { email_verified: isVerified },
    });
    expect(response.json().account).toEqual(account);
  });

  it.each([false, "false", undefined])(
    "joins no account when email_verified is %j",
    async (isVerified) => {
      const { email } = await api.signUp();
      const response = await api.signInWithPlatform({
        provider: "google",
        email,
        claims: { email_verified: isVerified },
      });
      expect(response.json().account).toMatchObject({ email: null, hasPassword: false });
    },
  );

  it("creates one account for concurrent first sign-ins without an address", async () => {
    const options = {
      provider: "google",
      email: generateEmail(),
      claims: { email: undefined },
    } as const;
    const responses = await Promise.all([1, 2, 3].map(() => api.signInWithPlatform(options)));
    expect(new Set(responses.map((response) => response.json().account.id)).size).toBe(1);
  });

  it.each([
    { iss: "https://accounts.google.com" },
    { aud: "another.app" },
    { exp: 1 },
    { exp: undefined },
    { nonce: "another nonce" },
    { nonce: undefined },
    { sub: undefined },
  ])("refuses a token with the claim %o", async (claims) => {
    const response = await api.signInWithPlatform({
      provider: "apple",
      email: generateEmail(),
      claims,
    });
    expectApiError(response, 401, "invalid_identity");
  });

  it("refuses a token with another token's signature", async () => {
    const [body, otherBody] = [await prepareAppleSignIn(), await prepareAppleSignIn()];
    const [header, payload] = body.identityToken.split(".");
    const identityToken = [header, payload, otherBody.identityToken.split(".")[2]].join(".");
    expectApiError(await submit({ ...body, identityToken }), 401, "invalid_identity");
  });

  it("refuses an unsigned token", async () => {
    const body = await prepareAppleSignIn();
    const identityToken = new UnsecuredJWT(decodeJwt(body.identityToken)).encode();
    expectApiError(await submit({ ...body, identityToken }), 401, "invalid_identity");
  });

  it("refuses a replayed nonce", async () => {
    const body = await prepareAppleSignIn();
    expect((await submit(body)).statusCode).toBe(200);
    expectApiError(await submit(body), 401, "invalid_identity");
  });

  it("refuses a nonce after 10 minutes", async () => {
    const body = await prepareAppleSignIn();
    api.clock.nowMs += 10 * 60_000;
    expectApiError(await submit(body), 401, "invalid_identity");
  });

  it("signs in when Apple refuses the authorization code", async () => {
    const body = { ...(await prepareAppleSignIn()), authorizationCode: "unknown" };
    expect((await submit(body)).statusCode).toBe(200);
  });

  it("revokes Apple's refresh token when the account is deleted", async () => {
    const user = api.createUser(await submit(await prepareAppleSignIn()));
    expect(api.identityServer.state.activeRefreshTokens.size).toBe(1);
    await user.request("DELETE", "/v1/account");
    expect(api.identityServer.state.activeRefreshTokens.size).toBe(0);
  });

  it("deletes the account during an Apple outage and revokes the token afterwards", async () => {
    const { state } = api.identityServer;
    const user = api.createUser(await submit(await prepareAppleSignIn()));
    state.isDown = true;
    expect((await user.request("DELETE", "/v1/account")).statusCode).toBe(204);
    expect(state.activeRefreshTokens.size).toBe(1);

    state.isDown = false;
    await runMaintenance(api.dependencies, api.server.log);
    expect(state.activeRefreshTokens.size).toBe(0);
    expect(await api.dependencies.stores.identities.listPendingRevocations()).toEqual([]);
  });
});
