import { View } from "react-native";
import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";

const BACKGROUND_CLASSES = {
  brand: "bg-brand/15",
  positive: "bg-positive/15",
  dangerText: "bg-danger/15",
  subtle: "bg-raised",
};

type PillProps = {
  text: string;
  color?: keyof typeof BACKGROUND_CLASSES;
  icon?: IconName;
  /** Read by screen readers instead of `text`. */
  label?: string;
};

export function Pill({ text, color = "brand", icon, label }: PillProps) {
  return (
    <View
      accessible={Boolean(label)}
      role={label ? "img" : undefined}
      aria-label={label}
      className={`flex-row items-center gap-1 rounded-full px-2.5 py-1 ${BACKGROUND_CLASSES[color]}`}
    >
      {icon && <Icon name={icon} size={16} color={color} />}
      <AppText variant="smallStrong" color={color} isNumeric>
        {text}
      </AppText>
    </View>
  );
}
