import {
  expectProtein,
  findButton,
  findSegment,
  openSettings,
  openTab,
} from "../support/appActions";
import { buildCutRecords } from "../support/progressData";
import { getDateDaysAgo } from "../support/seededAccount";
import { expect, test } from "./fixtures";

test("the check-in is offered on Today, and its goals follow the chosen pace", async ({
  page,
  signInToNewAccount,
}) => {
  await signInToNewAccount({ tier: "paid", records: buildCutRecords(getDateDaysAgo(1)) });
  await findButton(page, /^Your weekly check-in is ready/).click();
  await expect(page.getByText("You’re losing 0.35 kg a week. Your plan is 0.45 kg.")).toBeVisible();
  await expect(page.getByRole("group", { name: "You burn: 2,885" })).toBeVisible();

  await findSegment(page, "Gentle").click();
  await expect(
    page.getByRole("group", { name: "Calories: from 2,400 to 2,635 kcal" }),
  ).toBeVisible();
  await findButton(page, "Use these goals").click();
  await expectProtein(page, 0, 169);
  await expect(findButton(page, /^Your weekly check-in is ready/)).toBeHidden();

  await openSettings(page, /^Your plan/);
  await expect(findSegment(page, "Gentle")).toBeChecked();
});

test("the check-in names the missing data, and its sources are one tap away", async ({
  page,
  signInToNewAccount,
}) => {
  const weighIns = [30, 16, 2].map((dayCount) => ({ date: getDateDaysAgo(dayCount), kg: 84 }));
  await signInToNewAccount({
    tier: "paid",
    records: buildCutRecords(getDateDaysAgo(1), { weighIns }),
  });
  await openTab(page, "Progress");
  await findButton(page, /^Weekly check-in/).click();
  await expect(page.getByText("It takes 2 more weigh-ins within").last()).toBeVisible();
  await expect(findButton(page, "Done")).toBeVisible();

  await page.getByRole("link", { name: /Sources$/ }).click();
  await expect(findButton(page, /Mifflin, St Jeor/)).toBeVisible();
});

test("a plan changed in Settings sets the goals by formula on the free tier", async ({
  page,
  signInToNewAccount,
}) => {
  await signInToNewAccount({ records: buildCutRecords(getDateDaysAgo(1)) });
  await openSettings(page, /^Your plan/);
  await findSegment(page, "High").click();
  await findSegment(page, "2.4 g").click();
  await expect(page.getByText("With activity (× 1.725)")).toBeVisible();
  await findButton(page, "Save and use these goals").click();

  await expect(findButton(page, /^Daily goals 203 g protein/)).toBeVisible();
});
