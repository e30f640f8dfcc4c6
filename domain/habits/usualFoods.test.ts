import { expect, test } from "vitest";
import { buildFood, buildWeighedEntry } from "@/test/support/records";
import { addCalendarDays } from "../calendarDate";
import type { Entry } from "../entry";
import type { Food } from "../food";
import type { Meal } from "../meal";
import { buildFoodHabits } from "./foodHabits";
import { listUnloggedUsualPortions } from "./usualFoods";

const TODAY = "2027-01-08";
const chicken = buildFood({ name: "Chicken", source: "ciqual" });
const tuna = buildFood({ name: "Tuna", source: "ciqual" });

function buildEntry(food: Food, daysAgo: number, grams = 100, meal: Meal = "lunch"): Entry {
  return buildWeighedEntry({ date: addCalendarDays(TODAY, -daysAgo), meal }, { food, grams });
}

function listLunchPortions(entries: Entry[], customFoods: Food[] = []) {
  const habits = buildFoodHabits({ entries, customFoods, products: [], today: TODAY });
  return listUnloggedUsualPortions(
    habits,
    "lunch",
    entries.filter(({ date }) => date === TODAY),
  );
}

test("a usual food comes at its last amount for that meal", () => {
  const entries = [
    buildEntry(chicken, 1, 300, "dinner"),
    buildEntry(chicken, 2, 170),
    buildEntry(chicken, 3, 150),
  ];

  expect(listLunchPortions(entries)).toMatchObject([{ food: chicken, grams: 170 }]);
});

test("a recent habit outranks a more frequent old one", () => {
  const entries = [buildEntry(chicken, 60), buildEntry(chicken, 61), buildEntry(tuna, 1)];

  expect(listLunchPortions(entries).map(({ food }) => food.name)).toEqual(["Tuna", "Chicken"]);
});

test("a protein food outranks a condiment that is logged more often", () => {
  const oil = buildFood({ name: "Oil", source: "ciqual", protein100: 0 });
  const entries = [buildEntry(oil, 1), buildEntry(oil, 2), buildEntry(tuna, 2)];

  expect(listLunchPortions(entries).map(({ food }) => food.name)).toEqual(["Tuna", "Oil"]);
});

const beer = buildFood({ name: "Beer", source: "ciqual", protein100: 0.4, kcal100: 43 });

test("one evening's beers do not make a usual food", () => {
  expect(listLunchPortions([buildEntry(beer, 1, 500), buildEntry(beer, 1, 500)])).toEqual([]);
});

test("one dessert does not make a usual food, whatever its protein", () => {
  const cheesecake = buildFood({ source: "ciqual", category: "dessert", protein100: 7 });

  expect(listLunchPortions([buildEntry(cheesecake, 1)])).toEqual([]);
});

test("a food without protein is usual from its second day", () => {
  expect(listLunchPortions([buildEntry(beer, 1), buildEntry(beer, 2)])).toMatchObject([
    { food: beer },
  ]);
});

test("a food already in the meal is not offered", () => {
  expect(listLunchPortions([buildEntry(tuna, 1), buildEntry(tuna, 0)])).toEqual([]);
});

test("a deleted custom food is not offered", () => {
  expect(listLunchPortions([buildEntry(buildFood(), 1)])).toEqual([]);
});

test("an edited custom food is offered with its current values", () => {
  const food = buildFood();
  const editedFood = { ...food, protein100: 31 };

  expect(listLunchPortions([buildEntry(food, 1)], [editedFood])).toMatchObject([
    { food: editedFood },
  ]);
});

test("a corrected product is offered as the user's own food", () => {
  const product = buildFood({ source: "off", barcode: "4006381333931" });
  const correction = buildFood({ barcode: product.barcode });

  expect(listLunchPortions([buildEntry(product, 1)], [correction])).toMatchObject([
    { food: correction },
  ]);
});
