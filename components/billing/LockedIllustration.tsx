import { View } from "react-native";
import Svg, { G, Path } from "react-native-svg";
import { colors } from "@/constants/theme";

/** Fixed strokes on a 76 × 48 canvas. None derives from the user's data. */
const ILLUSTRATIONS = {
  gauge: {
    strokeWidth: 8,
    mutedPath: "M6 42a32 32 0 0 1 64 0",
    accentPath: "M6 42a32 32 0 0 1 51-25.7",
  },
  calendar: {
    strokeWidth: 11,
    mutedPath: "M6 8h1M54 8h1M22 24h1M69 24h1M38 40h1",
    accentPath: "M22 8h1M38 8h1M69 8h1M6 24h1M38 24h1M54 24h1M6 40h1M22 40h1M54 40h1M69 40h1",
  },
  rows: {
    strokeWidth: 8,
    mutedPath: "M4 9h68M4 24h68M4 39h68",
    accentPath: "M4 9h22M4 24h52M4 39h38",
  },
  line: {
    strokeWidth: 3,
    mutedPath: "M2 6h72M2 44h72",
    accentPath: "M2 36l15-10 14 6 15-14 13 4 15-9",
  },
  columns: {
    strokeWidth: 9,
    mutedPath: "M22 43V27M54 43V22",
    accentPath: "M6 43V15M38 43V10M70 43V5",
  },
};

export type IllustrationName = keyof typeof ILLUSTRATIONS;

type LockedIllustrationProps = { name: IllustrationName };

export function LockedIllustration({ name }: LockedIllustrationProps) {
  const { strokeWidth, mutedPath, accentPath } = ILLUSTRATIONS[name];
  return (
    <View aria-hidden>
      <Svg width={76} height={48}>
        <G fill="none" strokeWidth={strokeWidth} strokeLinecap="round" strokeLinejoin="round">
          <Path d={mutedPath} stroke={colors.raised} />
          <Path d={accentPath} stroke={colors.brand} strokeOpacity={0.45} />
        </G>
      </Svg>
    </View>
  );
}
