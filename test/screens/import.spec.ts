import { expect, test } from "../e2e/fixtures";
import { joinLines, MYFITNESSPAL_HEADER } from "../import/exportFiles";
import { findButton } from "../support/appActions";
import { chooseImportFiles } from "../support/importActions";
import { buildQuickEntry, createEntryChange } from "../support/records";
import { getDateDaysAgo } from "../support/seededAccount";
import { captureScreen } from "./captureScreen";

function createNutritionSummary(): string {
  const loggedDays = Array.from({ length: 480 }, (_, index) => 480 - index).filter(
    (day) => (day * day) % 17 > 1 || day < 4,
  );
  const lines = loggedDays.flatMap((day) =>
    ["Breakfast", "Lunch", "Dinner"].map(
      (meal) => `${getDateDaysAgo(day)},${meal},,810,25,0,85,${44 + ((day * 7) % 19)},0,`,
    ),
  );
  return joinLines(MYFITNESSPAL_HEADER, ...lines, ",Snacks,,200,5,0,20,10,0,");
}

test("import", async ({ page, signInToNewAccount }) => {
  await signInToNewAccount({
    profile: { createdAt: Date.now() },
    records: [1, 2, 3].map((day) => createEntryChange(buildQuickEntry(getDateDaysAgo(day)))),
  });
  const offer = findButton(page, /^Switching from another tracker/);
  await offer.waitFor();
  await captureScreen(page, "import-offer");
  await offer.click();
  await findButton(page, /Cronometer/).click();
  await captureScreen(page, "import-guide");
  await findButton(page, "Done").click();
  await chooseImportFiles(page, { "workouts.csv": joinLines("Date,Exercise Name,Weight,Reps") });
  await expect(page.getByRole("alert")).toContainText("workouts.csv is an exercise log");
  await captureScreen(page, "import-start");

  await chooseImportFiles(page, {
    "Nutrition-Summary.csv": createNutritionSummary(),
    "Measurement-Summary.csv": joinLines("Date,Weight", `${getDateDaysAgo(4)},184.2`),
  });
  await findButton(page, /^Import \d+ days$/).waitFor();
  await captureScreen(page, "import-preview");
  await findButton(page, /1 row can’t be read/).click();
  await captureScreen(page, "import-unreadable");
  await findButton(page, "Done").click();
  await findButton(page, /^Import \d+ days$/).click();
  await findButton(page, "Go to Today").waitFor();
  await captureScreen(page, "import-done");

  await page.goto("/import");
  await findButton(page, "Undo import of MyFitnessPal").waitFor();
  await captureScreen(page, "import-earlier");
  await chooseImportFiles(page, {
    "weights.csv": joinLines("Date,Weight (kg)", "03/04/2024,83.1"),
  });
  await findButton(page, "Import 1 weigh-in").waitFor();
  await captureScreen(page, "import-dates");
});
