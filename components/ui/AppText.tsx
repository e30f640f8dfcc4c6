import { Text, type TextProps, type TextStyle } from "react-native";

const VARIANT_CLASSES = {
  tiny: "font-inter text-tiny",
  small: "font-inter text-small",
  smallStrong: "font-inter-semibold text-small",
  normal: "font-inter text-normal",
  strong: "font-inter-semibold text-normal",
  cardTitle: "font-inter-semibold text-card-title",
  barTitle: "font-inter-bold text-bar-title",
  heading: "font-inter-bold text-heading",
  figure: "font-inter-bold text-figure",
  screenTitle: "font-inter-bold text-screen-title",
  hero: "font-inter-bold text-hero",
};

const COLOR_CLASSES = {
  foreground: "text-foreground",
  subtle: "text-subtle",
  screen: "text-screen",
  brand: "text-brand",
  positive: "text-positive",
  dangerText: "text-dangerText",
  calories: "text-calories",
  carbs: "text-carbs",
  fat: "text-fat",
};

const TABULAR_NUMERALS: TextStyle = { fontVariant: ["tabular-nums"] };

/** Fixed-size parts, such as rings, stay readable up to this system font scale. */
export const MAX_FONT_SCALE = 1.6;

export type TextColor = keyof typeof COLOR_CLASSES;

type AppTextProps = TextProps & {
  variant?: keyof typeof VARIANT_CLASSES;
  color?: TextColor;
  /** Equal-width digits. Inter also widens hyphens with them, so names and prose go without. */
  isNumeric?: boolean;
};

export function AppText({
  variant = "normal",
  color = "foreground",
  isNumeric = variant === "figure" || variant === "hero",
  className = "",
  style,
  ...textProps
}: AppTextProps) {
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      className={`${VARIANT_CLASSES[variant]} ${COLOR_CLASSES[color]} ${className}`}
      style={[isNumeric && TABULAR_NUMERALS, style]}
      {...textProps}
    />
  );
}
