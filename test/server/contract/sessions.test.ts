import { expect, it, onTestFinished, vi } from "vitest";
import { MS_PER_DAY } from "@/domain/calendarDate";
import { startSession } from "@/server/sessions/sessions";
import { expectApiError } from "../support/assertions";
import { describeOnBothStores } from "../support/contractSuite";
import { TEST_PASSWORD, type TestUser } from "../support/testApi";

const NEW_PASSWORD = "a brand new passphrase";

async function getAccountStatus(user: TestUser) {
  return (await user.request("GET", "/v1/account")).statusCode;
}

function changePassword(user: TestUser, currentPassword = TEST_PASSWORD) {
  return user.request("PUT", "/v1/account/password", {
    currentPassword,
    newPassword: NEW_PASSWORD,
  });
}

describeOnBothStores("sessions and password changes", (api) => {
  function resetPassword(challenge: object, password = NEW_PASSWORD) {
    return api.request("POST", "/v1/auth/password-reset/confirm", { ...challenge, password });
  }

  it("ends only the caller's session on sign-out", async () => {
    const phone = await api.signUp();
    const tablet = api.createUser(await api.signIn(phone.email));
    expect((await phone.request("POST", "/v1/auth/sign-out")).statusCode).toBe(204);
    expect([await getAccountStatus(phone), await getAccountStatus(tablet)]).toEqual([401, 200]);
  });

  it("ends a session after 90 idle days", async () => {
    const user = await api.signUp();
    api.clock.nowMs += 90 * MS_PER_DAY;
    expect(await getAccountStatus(user)).toBe(401);
  });

  it("extends a session in use for up to 365 days", async () => {
    const user = await api.signUp();
    const statusCodes = [];
    for (const idleDays of [89, 89, 89, 89, 8, 1]) {
      api.clock.nowMs += idleDays * MS_PER_DAY;
      statusCodes.push(await getAccountStatus(user));
    }
    expect(statusCodes).toEqual([200, 200, 200, 200, 200, 401]);
  });

  it("replaces the password on a change", async () => {
    const user = await api.signUp();
    expect((await changePassword(user)).statusCode).toBe(204);
    expect((await api.signIn(user.email, NEW_PASSWORD)).statusCode).toBe(200);
    expectApiError(await api.signIn(user.email), 401, "invalid_credentials");
  });

  it("signs other devices out on a password change", async () => {
    const phone = await api.signUp();
    const tablet = api.createUser(await api.signIn(phone.email));
    await changePassword(phone);
    expect([await getAccountStatus(phone), await getAccountStatus(tablet)]).toEqual([200, 401]);
  });

  it("refuses a change with a wrong current password", async () => {
    expectApiError(await changePassword(await api.signUp(), "not it"), 403, "wrong_password");
  });

  it("confirms a change that is retried after a lost reply", async () => {
    const user = await api.signUp();
    await changePassword(user);
    expect((await changePassword(user)).statusCode).toBe(204);
  });

  it("invalidates mailed codes on a password change", async () => {
    const user = await api.signUp();
    const challenge = await api.requestCode("password-reset", user.email);
    await changePassword(user);
    expectApiError(await resetPassword(challenge), 400, "invalid_code");
  });

  it("starts no session for a sign-in that verified the previous password", async () => {
    const user = await api.signUp();
    const staleAccount = await api.dependencies.stores.accounts.findByEmail(user.email);
    await changePassword(user);
    await expect(startSession(api.dependencies, staleAccount!)).rejects.toMatchObject({
      code: "invalid_credentials",
    });
  });

  it("keeps a reset that completes while a password change is in flight", async () => {
    const user = await api.signUp();
    const { accounts } = api.dependencies.stores;
    const findSpy = vi.spyOn(accounts, "findById").mockImplementationOnce(async () => {
      const staleAccount = await accounts.findByEmail(user.email);
      await resetPassword(
        await api.requestCode("password-reset", user.email),
        "the reset passphrase",
      );
      return staleAccount;
    });
    onTestFinished(() => findSpy.mockRestore());
    expectApiError(await changePassword(user), 403, "wrong_password");
    expect((await api.signIn(user.email, "the reset passphrase")).statusCode).toBe(200);
  });

  it("replaces the password and every session on a reset", async () => {
    const oldDevice = await api.signUp();
    const challenge = await api.requestCode("password-reset", oldDevice.email);
    const newDevice = api.createUser(await resetPassword(challenge));
    expect([await getAccountStatus(oldDevice), await getAccountStatus(newDevice)]).toEqual([
      401, 200,
    ]);
    expect((await api.signIn(oldDevice.email, NEW_PASSWORD)).statusCode).toBe(200);
  });

  it("keeps the reset code valid after refusing a common password", async () => {
    const challenge = await api.requestCode("password-reset", (await api.signUp()).email);
    expectApiError(await resetPassword(challenge, "qwertyuiop"), 400, "common_password");
    expect((await resetPassword(challenge)).statusCode).toBe(200);
  });
});
