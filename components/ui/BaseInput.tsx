import { createContext, use, type Ref } from "react";
import {
  Platform,
  StyleSheet,
  TextInput,
  type FocusEvent,
  type TextInputProps,
} from "react-native";
import { colors, fontFamilies, MIN_TOUCH_SIZE, textSizes } from "@/constants/theme";
import { usePlatformUi } from "@/hooks/usePlatformUi";
import { MAX_FONT_SCALE } from "./AppText";

export const IsInSheetContext = createContext(false);

export type BaseInputProps = TextInputProps & { ref?: Ref<TextInput> };

// BottomSheetTextInput ignores `className`.
const styles = StyleSheet.create({
  input: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    padding: 0,
    color: colors.foreground,
    fontFamily: fontFamilies.regular,
    fontSize: textSizes["card-title"][0],
  },
});

/** An unframed text input in the app's type and colours. */
export function BaseInput({ style, onFocus, ...inputProps }: BaseInputProps) {
  const { SheetTextInput } = usePlatformUi();
  const Input = use(IsInSheetContext) ? SheetTextInput : TextInput;

  function handleFocus(event: FocusEvent) {
    // iOS applies `selectTextOnFocus` only in the `focus()` command, which `autoFocus` bypasses.
    if (Platform.OS === "ios" && inputProps.selectTextOnFocus && inputProps.value) {
      (event.currentTarget as TextInput).setSelection(0, inputProps.value.length);
    }
    onFocus?.(event);
  }

  return (
    <Input
      keyboardAppearance="dark"
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors.subtle}
      cursorColor={colors.brand}
      style={[styles.input, style]}
      onFocus={handleFocus}
      {...inputProps}
    />
  );
}
