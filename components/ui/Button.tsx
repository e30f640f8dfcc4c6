import { ActivityIndicator } from "react-native";
import { colors } from "@/constants/theme";
import { useSingleFlight } from "@/hooks/useSingleFlight";
import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { Touchable } from "./Touchable";

const VARIANTS = {
  primary: { className: "min-h-[50px] bg-brand", color: "screen" },
  tinted: { className: "min-h-touch bg-brand/15", color: "brand" },
  neutral: { className: "min-h-touch bg-raised", color: "foreground" },
  plain: { className: "min-h-touch", color: "brand" },
  danger: { className: "min-h-touch bg-danger/15", color: "dangerText" },
} as const;

type ButtonProps = {
  title: string;
  /** While a returned promise is pending, further presses are ignored. */
  onPress(): unknown;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  /** The accessible name, where `title` alone is ambiguous. */
  label?: string;
  isBusy?: boolean;
  isDisabled?: boolean;
  /** Narrow padding, for buttons that share a row. */
  isCompact?: boolean;
  className?: string;
};

export function Button(props: ButtonProps) {
  const { title, onPress, variant = "primary", icon, label, className = "" } = props;
  const { isBusy, isDisabled, isCompact } = props;
  const { className: variantClassName, color } = VARIANTS[variant];
  const handlePress = useSingleFlight(onPress);

  return (
    <Touchable
      aria-label={label ?? title}
      aria-busy={isBusy}
      disabled={isDisabled}
      onPress={handlePress}
      className={`min-w-touch flex-row items-center justify-center gap-1.5 rounded-control py-2 ${isCompact ? "px-1.5" : "px-4"} ${variantClassName} ${className}`}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden size="small" color={colors[color]} />
      ) : (
        icon && <Icon name={icon} size={20} color={color} />
      )}
      <AppText variant="strong" color={color} className="shrink text-center">
        {title}
      </AppText>
    </Touchable>
  );
}
