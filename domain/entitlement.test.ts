import { expect, it } from "vitest";
import { MS_PER_DAY } from "./calendarDate";
import { FREE_ENTITLEMENT, resolveEntitlement, type CachedEntitlement } from "./entitlement";

const CHECKED_AT = Date.parse("2027-01-08T12:00:00Z");
const CACHED: CachedEntitlement = {
  entitlement: {
    ...FREE_ENTITLEMENT,
    tier: "paid",
    tierSource: "monthly",
    expiresAt: CHECKED_AT + MS_PER_DAY,
  },
  checkedAt: CHECKED_AT,
};

it("is free before the server has answered", () => {
  expect(resolveEntitlement(null, CHECKED_AT)).toBe(FREE_ENTITLEMENT);
});

it("holds for exactly 7 days, also past the renewal date", () => {
  expect(resolveEntitlement(CACHED, CHECKED_AT + 7 * MS_PER_DAY).tier).toBe("paid");
  expect(resolveEntitlement(CACHED, CHECKED_AT + 7 * MS_PER_DAY + 1).tier).toBe("free");
});

it("survives a small correction of the clock", () => {
  expect(resolveEntitlement(CACHED, CHECKED_AT - MS_PER_DAY).tier).toBe("paid");
});

it("drops an answer that was cached while the clock was a year ahead", () => {
  expect(resolveEntitlement(CACHED, CHECKED_AT - 365 * MS_PER_DAY).tier).toBe("free");
});
