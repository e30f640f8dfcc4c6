import { View } from "react-native";
import { ScrollView } from "react-native-gesture-handler";
import { capitalize } from "@/domain/text";
import { inflectUnit } from "@/domain/unitNames";
import { MILLILITRES_PER_UNIT } from "@/domain/units";
import { AppText } from "../ui/AppText";
import { Touchable } from "../ui/Touchable";

const UNIT_TITLES = new Map([
  ["g", "Grams"],
  ["kg", "Kilograms"],
  ["oz", "Ounces"],
  ["lb", "Pounds"],
  ["l", "Litres"],
  ["cup", "Cups"],
]);

function getUnitTitle(unit: string): string {
  const isSymbol = MILLILITRES_PER_UNIT.has(unit);
  return UNIT_TITLES.get(unit) ?? (isSymbol ? unit : capitalize(inflectUnit(unit, 2)));
}

type UnitChipsProps = { units: string[]; selectedUnit: string; onChange(unit: string): void };

/** A choice of unit that scrolls sideways, since a food can have many measures. */
export function UnitChips({ units, selectedUnit, onChange }: UnitChipsProps) {
  if (units.length < 2) return null;
  return (
    <View className="-mx-4">
      {/* React Native's own ScrollView loses its gestures to the bottom sheet on Android. */}
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="always"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={{ flexGrow: 1 }}
      >
        <View role="radiogroup" aria-label="Unit" className="grow flex-row gap-2 px-4">
          {units.map((unit) => {
            const isSelected = unit === selectedUnit;
            return (
              <Touchable
                key={unit}
                role="radio"
                aria-checked={isSelected}
                onPress={() => onChange(unit)}
                className={`min-h-touch min-w-touch grow items-center justify-center rounded-control border px-4 ${isSelected ? "border-subtle bg-floating" : "border-transparent bg-raised"}`}
              >
                <AppText variant="smallStrong" color={isSelected ? "foreground" : "subtle"}>
                  {getUnitTitle(unit)}
                </AppText>
              </Touchable>
            );
          })}
        </View>
      </ScrollView>
    </View>
  );
}
