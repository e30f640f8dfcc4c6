import { View } from "react-native";
import { AppText } from "./AppText";
import { Touchable } from "./Touchable";

export type Segment<Value> = { value: Value; label: string };

type SegmentedControlProps<Value> = {
  label: string;
  segments: readonly Segment<Value>[];
  value: Value | undefined;
  onChange(value: NoInfer<Value>): void;
};

export function SegmentedControl<Value extends string>(props: SegmentedControlProps<Value>) {
  const { label, segments, value, onChange } = props;
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className="flex-row overflow-hidden rounded-control bg-raised"
    >
      {segments.map((segment) => {
        const isSelected = segment.value === value;
        return (
          <Touchable
            key={segment.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(segment.value)}
            className={`min-h-touch flex-1 items-center justify-center ${isSelected ? "bg-brand" : ""}`}
          >
            <AppText
              variant="smallStrong"
              color={isSelected ? "screen" : "subtle"}
              className="text-center"
            >
              {segment.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}
