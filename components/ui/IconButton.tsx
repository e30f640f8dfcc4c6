import { View } from "react-native";
import type { ColorName } from "@/constants/theme";
import { Icon, type IconName } from "./Icon";
import { Touchable } from "./Touchable";

type IconButtonProps = {
  icon: IconName;
  label: string;
  onPress(): unknown;
  color?: ColorName;
  /** Draws a raised circle behind the icon. */
  isRound?: boolean;
  isDisabled?: boolean;
  className?: string;
};

export function IconButton(props: IconButtonProps) {
  const { icon, label, onPress, color = "subtle", isRound, isDisabled, className = "" } = props;
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      className={`h-touch w-touch items-center justify-center ${className}`}
    >
      <View
        className={`h-8 w-8 items-center justify-center rounded-full ${isRound ? "bg-raised" : ""}`}
      >
        <Icon name={icon} size={isRound ? 20 : 24} color={color} />
      </View>
    </Touchable>
  );
}
