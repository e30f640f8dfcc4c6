import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import { colors, type ColorName } from "@/constants/theme";

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

type IconProps = { name: IconName; size?: 16 | 20 | 24 | 28 | 48; color?: ColorName };

/** Decorative: the control or text beside it carries the accessible name. */
export function Icon({ name, size = 20, color = "brand" }: IconProps) {
  return <MaterialCommunityIcons aria-hidden name={name} size={size} color={colors[color]} />;
}
