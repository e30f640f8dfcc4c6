/** The accounts that the dev server seeds. The browser panel imports this file too. */
export const TEST_LOGINS = {
  free: { email: "free@wheypoint.test", password: "free-lifter-demo" },
  paid: { email: "paid@wheypoint.test", password: "paid-lifter-demo" },
};
