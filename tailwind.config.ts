import type { Config } from "tailwindcss";
import { colors, cornerRadii, fontFamilies, MIN_TOUCH_SIZE, textSizes } from "./constants/theme";

function mapValues<Input, Output>(
  record: Record<string, Input>,
  mapValue: (value: Input) => Output,
) {
  return Object.fromEntries(Object.entries(record).map(([key, value]) => [key, mapValue(value)]));
}

export default {
  content: {
    relative: true,
    files: ["./app/**/*.tsx", "./components/**/*.{ts,tsx}", "./dev/{panel,standIns}/**/*.tsx"],
  },
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- the preset has no ES export
  presets: [require("nativewind/preset")],
  darkMode: "class",
  theme: {
    colors: { ...colors, transparent: "transparent" },
    fontFamily: {
      inter: fontFamilies.regular,
      "inter-semibold": fontFamilies.semibold,
      "inter-bold": fontFamilies.bold,
    },
    fontSize: mapValues(textSizes, ([size, lineHeight]): [string, string] => [
      `${size}px`,
      `${lineHeight}px`,
    ]),
    extend: {
      borderRadius: mapValues(cornerRadii, (radius) => `${radius}px`),
      spacing: { touch: `${MIN_TOUCH_SIZE}px` },
    },
  },
} satisfies Config;
