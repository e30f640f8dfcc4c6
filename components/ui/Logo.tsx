import { View } from "react-native";
import Svg, { Circle, Path } from "react-native-svg";
import { LOGO } from "@/constants/logo";
import { colors } from "@/constants/theme";

type LogoProps = { size: number };

export function Logo({ size }: LogoProps) {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Path
          d={LOGO.outlinePath}
          fill="none"
          stroke={colors.brand}
          strokeWidth={LOGO.strokeWidth}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        <Circle {...LOGO.dot} fill={colors.foreground} />
      </Svg>
    </View>
  );
}
