import { colors, type ColorName } from "../constants/theme";

const COLOR_NAMES: ColorName[] = [
  "card",
  "raised",
  "foreground",
  "subtle",
  "brand",
  "positive",
  "calories",
];

/** The theme's colors that native code draws with, by their asset and resource name. */
export const NATIVE_COLORS = Object.fromEntries(
  COLOR_NAMES.map((name) => [`theme_${name}`, colors[name]]),
);
