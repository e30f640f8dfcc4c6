import { getStatedNutrients, hasWeight, type Food } from "@/domain/food";
import { formatNumber } from "@/domain/numbers";
import {
  formatGrams,
  formatKcal,
  NUTRIENT_KEYS,
  NUTRIENTS,
  type NutrientKey,
  type PartialNutrients,
} from "@/domain/nutrients";
import { calculateKnownNutrients, getDefaultPortion, type Portion } from "@/domain/portion";
import {
  formatPortionCount,
  formatPortionQuantity,
  formatPortionSize,
} from "@/domain/portionLabel";
import { useUnits } from "@/hooks/contexts";
import { AppText } from "../ui/AppText";
import { FigureRow, type Figure } from "../ui/FigureRow";

const UNKNOWN_VALUE = "–";
const NO_BREAK_SPACE = "\u00a0";

/** The nutrients that have a column. Any other is named in the line below the columns. */
const COLUMN_COLORS = new Map<NutrientKey, Figure["color"]>([
  ["proteinG", "brand"],
  ["kcal", "calories"],
  ["carbG", "carbs"],
  ["fatG", "fat"],
]);

/** "120 kcal" or "3.5 g fibre", for each of `keys` whose value is known. */
function listKnownValues(values: PartialNutrients, keys: NutrientKey[]): string[] {
  return keys.flatMap((key) => {
    const value = values[key];
    if (typeof value !== "number") return [];
    const { unit, label } = NUTRIENTS[key];
    const text =
      unit === "kcal" ? formatKcal(value) : `${formatGrams(value)} ${label.toLowerCase()}`;
    return text.replaceAll(" ", NO_BREAK_SPACE);
  });
}

type NutrientFiguresProps = { nutrients: PartialNutrients };

/** Columns of protein, calories, carbs and fat, with a dash for an unknown value. */
export function NutrientFigures({ nutrients }: NutrientFiguresProps) {
  const figures = [...COLUMN_COLORS].map(([key, color]) => {
    const value = nutrients[key];
    const { unit, label } = NUTRIENTS[key];
    const formatValue = unit === "kcal" ? formatNumber : formatGrams;
    return {
      label: unit === "kcal" ? unit : label,
      color,
      value: typeof value === "number" ? formatValue(value) : UNKNOWN_VALUE,
    };
  });
  return <FigureRow figures={figures} />;
}

type PortionFiguresProps = {
  /** `undefined` while the amount is invalid. */
  portion: Portion | undefined;
};

export function PortionFigures({ portion }: PortionFiguresProps) {
  const { foodUnit } = useUnits();
  const nutrients = portion ? calculateKnownNutrients(portion) : {};
  const otherKeys = NUTRIENT_KEYS.filter((key) => !COLUMN_COLORS.has(key));
  const details = [
    portion && formatPortionCount(portion) && `Weighs ${formatPortionSize(portion, foodUnit)}`,
    ...listKnownValues(nutrients, otherKeys),
  ];
  return (
    <>
      <NutrientFigures nutrients={nutrients} />
      {/* The line keeps its height while empty, so that typing does not resize the sheet. */}
      <AppText variant="small" color="subtle" isNumeric className="-my-1.5 text-center">
        {details.filter(Boolean).join(" · ") || NO_BREAK_SPACE}
      </AppText>
    </>
  );
}

type FoodReferenceValuesProps = { food: Food };

/** The food's values per 100 g and its usual portion, or its values per serving. */
export function FoodReferenceValues({ food }: FoodReferenceValuesProps) {
  const { foodUnit } = useUnits();
  const portion = getDefaultPortion(food);
  const values = listKnownValues(getStatedNutrients(food), NUTRIENT_KEYS).join(" · ");
  const count = formatPortionCount(portion) ?? "1 serving";
  return (
    <AppText variant="small" color="subtle">
      {hasWeight(food)
        ? `Per 100 g: ${values}\n${count} is ${formatPortionSize(portion, foodUnit)}`
        : `In ${formatPortionQuantity(portion, foodUnit)}: ${values}`}
    </AppText>
  );
}
