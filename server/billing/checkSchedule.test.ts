import { milliseconds } from "date-fns/milliseconds";
import { expect, it } from "vitest";
import { getNextCheckTime } from "./checkSchedule";

const PURCHASE = { plan: "monthly", willRenew: true, buyerAccountId: undefined } as const;

it.each([
  { status: "active", expiresIn: { days: 20 }, expected: { days: 1 } },
  { status: "active", expiresIn: null, expected: { days: 1 } },
  { status: "active", expiresIn: { hours: 3 }, expected: { hours: 3 } },
  { status: "active", expiresIn: { hours: -1 }, expected: { minutes: 5 } },
  { status: "pending", expiresIn: null, expected: { hours: 1 } },
  { status: "ended", expiresIn: { days: -59 }, expected: { days: 1 } },
  { status: "ended", expiresIn: { days: -60 }, expected: null },
  { status: "ended", expiresIn: null, expected: null },
] as const)(
  "waits $expected when $status and expiring in $expiresIn",
  ({ status, expiresIn, expected }) => {
    const purchase = { ...PURCHASE, status, expiresAt: expiresIn && milliseconds(expiresIn) };
    expect(getNextCheckTime(purchase, 0)).toBe(expected && milliseconds(expected));
  },
);
