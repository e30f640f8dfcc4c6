import { describe, expect, test } from "vitest";
import { buildGoalProgress } from "@/test/support/goalProgress";
import { buildGoal } from "@/test/support/records";
import { getReminderText, listReminderSlots, planReminders } from "./reminders";

describe("getReminderText", () => {
  test.each([
    [0, "150 g protein left today"],
    [60, "90 g protein left today"],
    [119, "31 g protein left today"],
    [119.9, "31 g protein left today"],
    [120, null],
    [150, null],
    [200, null],
  ])("%d of 150 g gives %s", (proteinG, expected) => {
    expect(getReminderText(proteinG, 150)).toBe(expected);
  });

  test("the threshold is exact for every goal", () => {
    for (let goalG = 20; goalG <= 400; goalG++) {
      expect(getReminderText((goalG * 8) / 10, goalG)).toBeNull();
      expect(getReminderText((goalG * 8 - 1) / 10, goalG)).not.toBeNull();
    }
  });
});

describe("listReminderSlots", () => {
  test.each([
    ["the start of DST", "2027-03-27", "18:00", ["2027-03-27T17:00Z", "2027-03-28T16:00Z"]],
    ["the end of DST", "2027-10-30", "18:00", ["2027-10-30T16:00Z", "2027-10-31T17:00Z"]],
    ["a skipped time", "2027-03-28", "02:30", ["2027-03-28T01:30Z", "2027-03-29T00:30Z"]],
    ["a repeated time", "2027-10-31", "02:30", ["2027-10-31T00:30Z", "2027-11-01T01:30Z"]],
  ])("has one slot a day across %s", (_title, today, time, expected) => {
    const slots = listReminderSlots(today, time, "Europe/Berlin").slice(0, 2);
    expect(slots.map((slot) => slot.timeMs)).toEqual(expected.map(Date.parse));
  });

  test("omits a day whose time DST moves past midnight", () => {
    const [firstSlot] = listReminderSlots("2027-03-27", "23:30", "America/Nuuk");
    expect(firstSlot?.date).toBe("2027-03-28");
  });
});

describe("planReminders", () => {
  const slots = listReminderSlots("2027-01-08", "18:00", "UTC");
  const noonMs = Date.parse("2027-01-08T12:00Z");
  const todayMs = Date.parse("2027-01-08T18:00Z");
  const tomorrow = { timeMs: Date.parse("2027-01-09T18:00Z"), text: "150 g protein left today" };

  test("plans today from its total and tomorrow from zero", () => {
    const reminders = planReminders(buildGoalProgress("2027-01-08", 60), slots, noonMs);
    expect(reminders.slice(0, 2)).toEqual([
      { timeMs: todayMs, text: "90 g protein left today" },
      tomorrow,
    ]);
  });

  test("plans 14 days", () => {
    expect(planReminders(buildGoalProgress("2027-01-08", 0), slots, noonMs)).toHaveLength(14);
  });

  test("skips today when the user is not behind", () => {
    expect(planReminders(buildGoalProgress("2027-01-08", 120), slots, noonMs)[0]).toEqual(tomorrow);
  });

  test("does not repeat today's reminder once its time has come", () => {
    expect(planReminders(buildGoalProgress("2027-01-08", 60), slots, todayMs)[0]).toEqual(tomorrow);
  });

  test("ignores protein logged into yesterday", () => {
    const [reminder] = planReminders(buildGoalProgress("2027-01-07", 150), slots, noonMs);
    expect(reminder).toEqual({ timeMs: todayMs, text: "150 g protein left today" });
  });

  test("uses the goal in force on each day", () => {
    const diary = buildGoalProgress("2027-01-08", 130);
    diary.goalHistory.push(buildGoal("2027-01-08", { proteinGoalG: 200 }));
    expect(planReminders(diary, slots, noonMs)[0]?.text).toBe("70 g protein left today");
  });
});
