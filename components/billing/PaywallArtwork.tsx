import { View } from "react-native";
import Svg, { Circle, Defs, G, LinearGradient, Path, Rect, Stop } from "react-native-svg";
import { LOGO } from "@/constants/logo";
import { colors } from "@/constants/theme";

const BAR_HEIGHTS = [44, 56, 38, 52, 47, 34, 43, 37, 28, 33, 26, 24];
const BAR_SPACING = 19;
const BASELINE_Y = 104;
const WEIGH_IN_YS = [10, 23, 14, 31, 22, 40, 31, 49, 41, 59, 52];

/** Logged days under a weight trend, projected to the logo's pin. It shows nobody's data. */
export function PaywallArtwork() {
  return (
    <View aria-hidden className="h-[104px]">
      <Svg width="100%" height="100%" viewBox={`0 0 340 ${BASELINE_Y}`}>
        <Defs>
          <LinearGradient id="paywallBar" x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={colors.brand} stopOpacity={0.45} />
            <Stop offset="1" stopColor={colors.brand} stopOpacity={0.02} />
          </LinearGradient>
        </Defs>
        {BAR_HEIGHTS.map((height, index) => (
          <Rect
            key={index}
            x={4 + index * BAR_SPACING}
            y={BASELINE_Y - height}
            width={13}
            height={height}
            rx={4}
            fill="url(#paywallBar)"
          />
        ))}
        {WEIGH_IN_YS.map((y, index) => (
          <Circle key={index} cx={14 + index * BAR_SPACING} cy={y} r={2} fill={colors.decoration} />
        ))}
        <G fill="none" stroke={colors.brand} strokeWidth={3} strokeLinecap="round">
          <Path d="M6 15 C70 18 140 42 220 62" />
          <Path d="M220 62 L306 85" strokeDasharray="1 8" />
          <G transform="translate(274 14) scale(0.68)">
            <Path d={LOGO.outlinePath} strokeWidth={LOGO.strokeWidth} strokeLinejoin="round" />
            <Circle {...LOGO.dot} fill={colors.foreground} stroke="none" />
          </G>
        </G>
        <Circle cx={220} cy={62} r={5} fill={colors.brand} />
        <Circle cx={308} cy={88} r={11} fill={colors.positive} fillOpacity={0.2} />
        <Circle cx={308} cy={88} r={5} fill={colors.positive} />
      </Svg>
    </View>
  );
}
