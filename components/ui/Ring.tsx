import { memo, useEffect, type ReactNode } from "react";
import { View } from "react-native";
import Animated, {
  Easing,
  useAnimatedProps,
  useSharedValue,
  withTiming,
  type SharedValue,
} from "react-native-reanimated";
import Svg, { Circle } from "react-native-svg";
import { colors, type ColorName } from "@/constants/theme";
import { clampToRange } from "@/domain/numbers";

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

// Reanimated skips the animation when the system asks for reduced motion.
const FILL_TIMING = { duration: 500, easing: Easing.out(Easing.cubic) };

type RingAppearance = { size: number; strokeWidth: number; color: ColorName };

type RingArcProps = RingAppearance & { filledShare: SharedValue<number> };

/** Follows `filledShare` on the UI thread, without rendering again. */
const RingArc = memo(function RingArc({ filledShare, size, strokeWidth, color }: RingArcProps) {
  const center = size / 2;
  const radius = (size - strokeWidth) / 2;
  const circumference = 2 * Math.PI * radius;

  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: circumference * (1 - filledShare.get()),
    // The round cap of an empty arc would still draw a dot.
    strokeOpacity: filledShare.get() > 0 ? 1 : 0,
  }));

  const circleProps = { cx: center, cy: center, r: radius, strokeWidth, fill: "none" };
  return (
    <View aria-hidden className="absolute -rotate-90">
      <Svg width={size} height={size}>
        <Circle {...circleProps} stroke={colors.raised} />
        <AnimatedCircle
          {...circleProps}
          stroke={colors[color]}
          strokeLinecap="round"
          strokeDasharray={circumference}
          animatedProps={animatedProps}
        />
      </Svg>
    </View>
  );
});

type RingProps = RingAppearance & {
  /** 1 is a full ring. */
  progress: number;
  children?: ReactNode;
};

export function Ring({ progress, size, strokeWidth, color, children }: RingProps) {
  const filledShare = useSharedValue(0);

  useEffect(() => {
    filledShare.set(withTiming(clampToRange(progress, { min: 0, max: 1 }), FILL_TIMING));
  }, [filledShare, progress]);

  return (
    <View className="items-center justify-center" style={{ width: size, height: size }}>
      <RingArc filledShare={filledShare} size={size} strokeWidth={strokeWidth} color={color} />
      {children}
    </View>
  );
}
