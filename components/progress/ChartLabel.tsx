import { Text, type TextProps } from "react-native-svg";
import { colors, fontFamilies, textSizes } from "@/constants/theme";

/** Axis text inside an SVG chart. `y` is its baseline. */
export function ChartLabel(props: TextProps) {
  return (
    <Text
      fill={colors.subtle}
      fontFamily={fontFamilies.regular}
      fontSize={textSizes.tiny[0]}
      {...props}
    />
  );
}
