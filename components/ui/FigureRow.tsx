import { View } from "react-native";
import { AppText, type TextColor } from "./AppText";

export type Figure = { label: string; value: string; color?: TextColor };

type FigureRowProps = { figures: Figure[] };

/** More characters than this, over all values, overflow a 320-point screen at the large size. */
const MAX_LARGE_CHARACTERS = 19;

/** Two to four columns of a number over its label. */
export function FigureRow({ figures }: FigureRowProps) {
  const characterCount = figures.map((figure) => figure.value).join("").length;
  const variant = characterCount > MAX_LARGE_CHARACTERS ? "cardTitle" : "heading";
  return (
    <View className="flex-row gap-2">
      {figures.map(({ label, value, color }) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${value}`}
          className="flex-auto items-center"
        >
          <View className="min-h-[26px] justify-center">
            <AppText variant={variant} color={color} isNumeric className="text-center">
              {value}
            </AppText>
          </View>
          <AppText variant="small" color="subtle" className="text-center">
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}
