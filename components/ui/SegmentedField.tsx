import { useController, type FieldValues } from "react-hook-form";
import { LabeledField } from "./LabeledField";
import { SegmentedControl, type Segment } from "./SegmentedControl";
import type { FieldBinding } from "./TextField";

type SegmentedFieldProps<Values extends FieldValues, Output> = FieldBinding<Values, Output> & {
  segments: readonly Segment<string>[];
};

export function SegmentedField<Values extends FieldValues, Output>(
  props: SegmentedFieldProps<Values, Output>,
) {
  const { control, name, label, segments } = props;
  const { field, fieldState } = useController({ control, name });
  return (
    <LabeledField label={label} error={fieldState.error?.message}>
      <SegmentedControl
        label={label}
        segments={segments}
        value={field.value}
        onChange={field.onChange}
      />
    </LabeledField>
  );
}
