import { describe, expect, it } from "vitest";
import { createGramsPortion } from "@/domain/portion";
import { getTableFood } from "../support/records";
import { createCustomFood, createLoggedFood, listNames, searchFoods } from "./searchFixture";

describe("personal foods", () => {
  it("are ranked by how often they are logged", () => {
    const personalFoods = [
      createLoggedFood("Chicken breast, grilled", { logCount: 2 }),
      createLoggedFood("Chicken breast, raw", { logCount: 30 }),
    ];
    expect(listNames(searchFoods("chicken", personalFoods).own)).toEqual([
      "Chicken breast, raw",
      "Chicken breast, grilled",
    ]);
  });

  it("are not repeated among the table's results", () => {
    expect(listNames(searchFoods("almonds", [createLoggedFood("Almonds")]).table)).not.toContain(
      "Almonds",
    );
  });

  it("come at their last amount", () => {
    expect(
      searchFoods("almonds", [
        createLoggedFood("Almonds", {
          lastPortion: createGramsPortion(getTableFood("Almonds"), 42),
        }),
      ]).own[0]?.grams,
    ).toBe(42);
  });

  it("take the query's amount over their last amount", () => {
    expect(
      searchFoods("almonds 15g", [
        createLoggedFood("Almonds", {
          lastPortion: createGramsPortion(getTableFood("Almonds"), 42),
        }),
      ]).own[0]?.grams,
    ).toBe(15);
  });

  it("are found by brand", () => {
    const personalFoods = [createCustomFood("Crunch bar", { brand: "Ironworks" })];
    expect(listNames(searchFoods("ironw", personalFoods).own)).toEqual(["Crunch bar"]);
  });

  it("are found in other scripts", () => {
    expect(listNames(searchFoods("твор", [createCustomFood("Творог")]).own)).toEqual(["Творог"]);
  });

  it("are all listed when they share a name", () => {
    expect(
      searchFoods("shake", [createCustomFood("Shake"), createCustomFood("Shake")]).own,
    ).toHaveLength(2);
  });

  it("omit a logged table food that matches incidentally", () => {
    expect(
      searchFoods("chocolate", [createLoggedFood("Chocolate milk", { logCount: 200 })]).own,
    ).toEqual([]);
  });

  it("include at most three custom foods that match incidentally", () => {
    const personalFoods = ["milk", "oats", "shake", "cake", "whey"].map((noun) =>
      createCustomFood(`Chocolate ${noun}`),
    );
    expect(searchFoods("chocolate", personalFoods).own).toHaveLength(3);
  });

  it("omit a near spelling when the table has the word as typed", () => {
    expect(searchFoods("beer", [createCustomFood("Beef")]).own).toEqual([]);
  });

  it("omit a partial match when the table matches every word", () => {
    expect(searchFoods("almond milk", [createCustomFood("Almond cake")]).own).toEqual([]);
  });

  it("are limited to eight", () => {
    const personalFoods = Array.from({ length: 12 }, () => createCustomFood("Tempeh"));
    expect(searchFoods("tempeh", personalFoods).own).toHaveLength(8);
  });

  it("reflect a new last amount", () => {
    const shake = createCustomFood("Morning shake");
    searchFoods("morning", [shake]);
    expect(
      searchFoods("morning", [{ ...shake, lastPortion: createGramsPortion(shake.food, 420) }])
        .own[0]?.grams,
    ).toBe(420);
  });

  it("reflect a rename", () => {
    const shake = createCustomFood("Morning shake");
    searchFoods("morning", [shake]);
    const renamedShake = { ...shake, food: { ...shake.food, name: "Evening shake" } };
    expect(listNames(searchFoods("evening", [renamedShake]).own)).toEqual(["Evening shake"]);
  });
});
