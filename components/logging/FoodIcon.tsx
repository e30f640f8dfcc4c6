import { View } from "react-native";
import { colors, type ColorName } from "@/constants/theme";
import type { Food, FoodSource } from "@/domain/food";
import { isFoodCategory, type FoodCategory } from "@/domain/foodCategory";
import { Icon, type IconName } from "../ui/Icon";

type Glyph = [name: IconName, color: ColorName];

const CATEGORY_GLYPHS: Record<FoodCategory, Glyph> = {
  poultry: ["food-drumstick", "foodMeat"],
  meat: ["food-steak", "foodMeat"],
  sausage: ["sausage", "foodMeat"],
  fish: ["fish", "foodFish"],
  egg: ["egg", "foodEgg"],
  milk: ["cup-outline", "foodDairy"],
  yogurt: ["cup", "foodDairy"],
  cheese: ["cheese", "foodEgg"],
  supplement: ["arm-flex", "brand"],
  bar: ["candy", "brand"],
  legume: ["seed", "foodPlant"],
  nuts: ["peanut", "foodGrain"],
  grain: ["barley", "foodGrain"],
  rice: ["rice", "foodGrain"],
  pasta: ["pasta", "foodGrain"],
  bread: ["bread-slice", "foodGrain"],
  vegetable: ["carrot", "foodPlant"],
  fruit: ["food-apple", "foodPlant"],
  fat: ["cube-outline", "foodDairy"],
  sauce: ["soy-sauce", "foodMeat"],
  soup: ["bowl-mix", "foodMeat"],
  dish: ["pot-steam", "foodMeat"],
  sandwich: ["hamburger", "foodGrain"],
  pizza: ["pizza", "foodMeat"],
  taco: ["taco", "foodGrain"],
  snack: ["popcorn", "foodEgg"],
  sweet: ["cookie", "foodSweet"],
  dessert: ["cupcake", "foodSweet"],
  coffee: ["coffee", "subtle"],
  drink: ["bottle-soda", "foodFish"],
  alcohol: ["glass-mug-variant", "foodEgg"],
  restaurant: ["storefront-outline", "subtle"],
};

/** For foods without a category. */
const SOURCE_GLYPHS: Partial<Record<FoodSource, Glyph>> = {
  recipe: CATEGORY_GLYPHS.dish,
  menustat: CATEGORY_GLYPHS.restaurant,
  off: ["barcode", "subtle"],
  branded: ["barcode", "subtle"],
};

const DEFAULT_GLYPH: Glyph = ["silverware-fork-knife", "subtle"];
const QUICK_ADD_GLYPH: Glyph = ["lightning-bolt", "brand"];

/** 15% opacity, as the alpha byte of a hex colour. */
const TINT_ALPHA = "26";

function getGlyph(food: FoodIconProps["food"]): Glyph {
  if (!food) return QUICK_ADD_GLYPH;
  if (isFoodCategory(food.category)) return CATEGORY_GLYPHS[food.category];
  return SOURCE_GLYPHS[food.source] ?? DEFAULT_GLYPH;
}

type FoodIconProps = {
  /** `null` for a quick add. */
  food: Pick<Food, "category" | "source"> | null;
};

export function FoodIcon({ food }: FoodIconProps) {
  const [name, color] = getGlyph(food);
  return (
    <View
      className="size-9 items-center justify-center rounded-full"
      style={{ backgroundColor: colors[color] + TINT_ALPHA }}
    >
      <Icon name={name} color={color} />
    </View>
  );
}
