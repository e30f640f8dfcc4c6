import { expect, it } from "vitest";
import { buildProfile } from "@/test/support/records";
import { getDiaryStart } from "./countedDays";

it.each([
  [null, "2027-01-06"],
  ["2027-01-08", "2027-01-06"],
  ["2027-01-02", "2027-01-02"],
])(
  "with a first entry on %s, a diary opened on 6 January in Berlin starts on %s",
  (firstEntryDate, expected) => {
    const profile = buildProfile({ createdAt: Date.parse("2027-01-05T23:30:00Z") });
    expect(getDiaryStart(profile, firstEntryDate)).toBe(expected);
  },
);
