import argon2 from "argon2";
import { expect, it, onTestFinished, vi } from "vitest";
import { expectApiError } from "../support/assertions";
import { describeOnBothStores } from "../support/contractSuite";
import { generateEmail, TEST_PASSWORD } from "../support/testApi";

const OTHER_PASSWORD = "another long passphrase";

describeOnBothStores("sign-up and sign-in", (api) => {
  const confirmCode = (challenge: object) => api.request("POST", "/v1/auth/confirm", challenge);

  it("creates an account that its password signs in to", async () => {
    const { email, account } = await api.signUp();
    expect((await api.signIn(email)).json().account).toEqual({
      id: account.id,
      email,
      hasPassword: true,
    });
  });

  it("ignores case and surrounding spaces in the address", async () => {
    const { email } = await api.signUp();
    expect((await api.signIn(` ${email.toUpperCase()} `)).statusCode).toBe(200);
  });

  it("accepts a password in either Unicode normal form", async () => {
    const { email } = await api.signUp(generateEmail(), "crème brûlée".normalize("NFC"));
    expect((await api.signIn(email, "crème brûlée".normalize("NFD"))).statusCode).toBe(200);
  });

  it("refuses a common password", async () => {
    const body = { email: generateEmail(), password: "Password123" };
    expectApiError(await api.request("POST", "/v1/auth/sign-up", body), 400, "common_password");
  });

  it("refuses the password of an unconfirmed sign-up", async () => {
    const email = generateEmail();
    await api.requestCode("sign-up", email);
    expectApiError(await api.signIn(email), 401, "invalid_credentials");
  });

  it("uses the password of the sign-up whose code was confirmed", async () => {
    const email = generateEmail();
    const ownChallenge = await api.requestCode("sign-up", email);
    await api.requestCode("sign-up", email, OTHER_PASSWORD);
    await confirmCode(ownChallenge);
    expect((await api.signIn(email)).statusCode).toBe(200);
    expectApiError(await api.signIn(email, OTHER_PASSWORD), 401, "invalid_credentials");
  });

  it("keeps the account and its password on a repeated sign-up", async () => {
    const { email, account } = await api.signUp();
    expect((await api.signUp(email, OTHER_PASSWORD)).account).toEqual(account);
    expect((await api.signIn(email)).statusCode).toBe(200);
  });

  it("reports the ignored password of a repeated sign-up", async () => {
    const email = generateEmail();
    const signUp = async () => (await confirmCode(await api.requestCode("sign-up", email))).json();
    expect([await signUp(), await signUp()]).toMatchObject([
      { wasPasswordIgnored: false },
      { wasPasswordIgnored: true },
    ]);
  });

  it("signs in with a mailed code", async () => {
    const { email, account } = await api.signUp();
    const response = await confirmCode(await api.requestCode("code", email));
    expect(response.json().account).toEqual(account);
  });

  it("accepts a code once, even from concurrent requests", async () => {
    const challenge = await api.requestCode("sign-up", generateEmail());
    const responses = await Promise.all([1, 2, 3].map(() => confirmCode(challenge)));
    expect(responses.map((response) => response.statusCode).sort()).toEqual([200, 400, 400]);
  });

  it.each([
    { wrongCount: 4, statusCode: 200 },
    { wrongCount: 5, statusCode: 400 },
  ])(
    "answers $statusCode after $wrongCount concurrent wrong codes",
    async ({ wrongCount, statusCode }) => {
      const challenge = await api.requestCode("sign-up", generateEmail());
      const wrongGuess = { ...challenge, code: challenge.code === "000000" ? "000001" : "000000" };
      await Promise.all(Array.from({ length: wrongCount }, () => confirmCode(wrongGuess)));
      expect((await confirmCode(challenge)).statusCode).toBe(statusCode);
    },
  );

  it("asks for a new code from the fifth wrong try on", async () => {
    const challenge = await api.requestCode("sign-up", generateEmail());
    const wrongGuess = { ...challenge, code: challenge.code === "000000" ? "000001" : "000000" };
    const messages = [];
    for (const guess of [...Array(5).fill(wrongGuess), challenge]) {
      messages.push((await confirmCode(guess)).json().message);
    }
    expect(messages.slice(3)).toEqual([
      "That code isn't right. Check it and try again.",
      expect.stringContaining("Ask for a new one"),
      expect.stringContaining("Ask for a new one"),
    ]);
  });

  it("points to the newest mail when given the code of an earlier one", async () => {
    const email = generateEmail();
    const { code } = await api.requestCode("sign-up", email);
    const { challengeId } = await api.requestCode("sign-up", email);
    expect((await confirmCode({ challengeId, code })).json().message).toContain(
      "Use the newest one",
    );
  });

  it("refuses a code after 10 minutes", async () => {
    const challenge = await api.requestCode("sign-up", generateEmail());
    api.clock.nowMs += 10 * 60_000;
    expectApiError(await confirmCode(challenge), 400, "invalid_code");
  });

  it("refuses a password reset code as a sign-in code", async () => {
    const { email } = await api.signUp();
    expectApiError(
      await confirmCode(await api.requestCode("password-reset", email)),
      400,
      "invalid_code",
    );
  });

  it.each(["sign-up", "code", "password-reset"])(
    "gives known and unknown addresses the same reply and one mail on %s",
    async (route) => {
      for (const email of [(await api.signUp()).email, generateEmail()]) {
        const previousMailCount = api.mailbox.listMail(email).length;
        const response = await api.request("POST", `/v1/auth/${route}`, {
          email,
          password: TEST_PASSWORD,
        });
        expect([response.statusCode, response.json()]).toEqual([
          202,
          { challengeId: expect.any(String) },
        ]);
        expect(api.mailbox.listMail(email)).toHaveLength(previousMailCount + 1);
      }
    },
  );

  it("mails no sign-in code to an address without an account", async () => {
    expect((await api.requestCode("code", generateEmail())).code).toBeNull();
  });

  it("answers an unknown address like a wrong password", async () => {
    const { email } = await api.signUp();
    const wrongPassword = await api.signIn(email, OTHER_PASSWORD);
    expect((await api.signIn(generateEmail())).body).toBe(wrongPassword.body);
  });

  it("computes a password hash for an unknown address too", async () => {
    const hashSpy = vi.spyOn(argon2, "hash");
    onTestFinished(() => hashSpy.mockRestore());
    await api.signIn(generateEmail());
    expect(hashSpy).toHaveBeenCalledOnce();
  });
});
