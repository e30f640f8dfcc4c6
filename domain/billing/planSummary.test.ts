import { expect, it } from "vitest";
import { FREE_ENTITLEMENT, type Entitlement } from "../entitlement";
import { describePlan } from "./planSummary";

const NOW_MS = Date.parse("2027-01-08T12:00:00Z");
/** 8 February in Berlin. */
const expiresAt = Date.parse("2027-02-07T23:30:00Z");

it.each<[string, Partial<Entitlement>]>([
  ["30 days of history, 10 custom foods and 5 saved meals", {}],
  ["Lifetime · Yours for good", { tierSource: "lifetime" }],
  ["Monthly · Renews on 8 February 2027", { tierSource: "monthly", expiresAt, willRenew: true }],
  ["Yearly · Ends on 8 February 2027", { tierSource: "yearly", expiresAt }],
  ["Yearly · Waiting to hear from the store", { tierSource: "yearly", expiresAt: NOW_MS }],
])("says %s", (expected, fields) => {
  expect(describePlan({ ...FREE_ENTITLEMENT, ...fields }, "Europe/Berlin", NOW_MS)).toBe(expected);
});
