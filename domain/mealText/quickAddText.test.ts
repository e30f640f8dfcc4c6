import { expect, test } from "vitest";
import { readQuickAddText } from "./quickAddText";

test.each([
  ["40p 500 kcal", { name: "", proteinG: "40", kcal: "500" }],
  ["30g protein", { name: "", proteinG: "30" }],
  ["30 grams of protein for lunch", { name: "", proteinG: "30" }],
  ["40P/50C/12,5F", { name: "", proteinG: "40", carbG: "50", fatG: "12,5" }],
  ["p40 c50 f10", { name: "", proteinG: "40", carbG: "50", fatG: "10" }],
  ["protein: 35 g, fat: 20 g", { name: "", proteinG: "35", fatG: "20" }],
  ["a canteen curry, 700 cal", { name: "Canteen curry", kcal: "700" }],
  ["protein bar 20g protein", { name: "Protein bar", proteinG: "20" }],
  ["chicken wrap (35g protein)", { name: "Chicken wrap", proteinG: "35" }],
  ["2000 kJ", { name: "", kcal: "2000 kJ" }],
])("%j states a quick add", (text, values) => {
  expect(readQuickAddText(text)?.values).toEqual(values);
});

test.each([
  "30g protein powder",
  "2 c rice",
  "100 calorie pack",
  "2 eggs and 30g protein",
  "oats with 30g protein",
  "5% fat mince",
])("%j is not a quick add", (text) => {
  expect(readQuickAddText(text)).toBeNull();
});
