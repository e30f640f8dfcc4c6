import type { WeighedFood } from "@/domain/food";
import type { Meal } from "@/domain/meal";
import { getTableFoodByCode } from "./tableFoods";

const FOOD_CODES = {
  almonds: ["ciqual", "15041"],
  apple: ["ciqual", "13039"],
  avocado: ["ciqual", "13004"],
  banana: ["ciqual", "13005"],
  beefMince: ["ciqual", "6251"],
  blueberries: ["ciqual", "13028"],
  bread: ["ciqual", "7111"],
  broccoli: ["ciqual", "20304"],
  cheeseburger: ["ciqual", "25644"],
  chicken: ["ciqual", "36018"],
  cod: ["ciqual", "25997"],
  cottageCheese: ["usda", "14200100"],
  croissant: ["ciqual", "7603"],
  egg: ["ciqual", "22010"],
  fries: ["ciqual", "4030"],
  greekYogurt: ["usda", "11411420"],
  greenBeans: ["ciqual", "20030"],
  oats: ["ciqual", "32140"],
  oliveOil: ["ciqual", "17270"],
  orangeJuice: ["ciqual", "2070"],
  pasta: ["ciqual", "9811"],
  peanutButter: ["ciqual", "15202"],
  pizza: ["ciqual", "26270"],
  potato: ["ciqual", "4003"],
  rice: ["ciqual", "9124"],
  salmon: ["ciqual", "25996"],
  skyr: ["ciqual", "19724"],
  sweetPotato: ["ciqual", "4102"],
  tomato: ["ciqual", "20276"],
  tuna: ["ciqual", "26039"],
  turkey: ["ciqual", "36306"],
  whey: ["usda", "95230000"],
} as const;

type FoodName = keyof typeof FOOD_CODES;

/** The foods of one meal, each with its usual grams. */
type Menu = Partial<Record<FoodName, number>>;

export const WEEKDAY_MENUS: Record<Meal, Menu[]> = {
  breakfast: [
    { greekYogurt: 250, oats: 80, blueberries: 100 },
    { egg: 150, bread: 80, avocado: 50 },
    { skyr: 250, oats: 60, banana: 120 },
  ],
  lunch: [
    { chicken: 160, rice: 250, broccoli: 150, oliveOil: 12 },
    { tuna: 140, pasta: 250, tomato: 150, oliveOil: 12 },
    { turkey: 170, sweetPotato: 320, greenBeans: 150, avocado: 90 },
  ],
  dinner: [
    { salmon: 170, potato: 320, greenBeans: 150, oliveOil: 10 },
    { beefMince: 150, pasta: 230, tomato: 200, oliveOil: 12 },
    { cod: 190, rice: 250, broccoli: 150, oliveOil: 16 },
  ],
  snack: [
    { whey: 35, banana: 120, peanutButter: 20 },
    { cottageCheese: 200, apple: 150, almonds: 25 },
  ],
};

export const WEEKEND_MENUS: Record<Meal, Menu[]> = {
  ...WEEKDAY_MENUS,
  breakfast: [...WEEKDAY_MENUS.breakfast, { croissant: 110, orangeJuice: 250 }],
  dinner: [...WEEKDAY_MENUS.dinner, { pizza: 350 }, { cheeseburger: 200, fries: 180 }],
};

export type MenuPortion = { food: WeighedFood; grams: number };

export function getMenuPortions(menu: Menu): MenuPortion[] {
  return Object.entries(menu).map(([name, grams]) => {
    const [source, code] = FOOD_CODES[name as FoodName];
    return { food: getTableFoodByCode(source, code), grams };
  });
}
