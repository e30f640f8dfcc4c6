import { StyleSheet, View } from "react-native";
import { BaseInput, type BaseInputProps } from "./BaseInput";
import { Icon } from "./Icon";
import { IconButton } from "./IconButton";

const MAX_QUERY_LENGTH = 200;

/** A multiline field grows with its text up to four lines. */
const styles = StyleSheet.create({
  multiline: { lineHeight: 22, maxHeight: 110, paddingTop: 11, paddingBottom: 11 },
});

type SearchFieldProps = BaseInputProps & {
  label: string;
  value: string;
  onChangeText(text: string): void;
};

export function SearchField({ label, ...inputProps }: SearchFieldProps) {
  return (
    <View className="flex-row items-center gap-2 rounded-control bg-raised pl-3">
      <Icon name="magnify" color="subtle" />
      <BaseInput
        aria-label={label}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint={inputProps.multiline ? "enter" : "search"}
        maxLength={inputProps.multiline ? undefined : MAX_QUERY_LENGTH}
        style={inputProps.multiline && styles.multiline}
        {...inputProps}
      />
      {inputProps.value !== "" && (
        <IconButton
          icon="close-circle"
          color="decoration"
          label="Clear search"
          onPress={() => inputProps.onChangeText("")}
        />
      )}
    </View>
  );
}
