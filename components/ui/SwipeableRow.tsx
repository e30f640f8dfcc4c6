import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { colors } from "@/constants/theme";
import { playLightHaptic } from "@/services/haptics";
import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { Touchable } from "./Touchable";

const DRAG_THRESHOLD = 10;
const TRIGGER_DISTANCE = 64;
const ACTION_WIDTH = 96;

/** A fling counts as the distance that it would travel in this time. */
const FLING_SECONDS = 0.05;
const RETURN_TIMING = { duration: 150 };

const styles = StyleSheet.create({
  action: { width: ACTION_WIDTH },
  row: { backgroundColor: colors.card },
});

type SwipeActionProps = { icon: IconName; title: string; className: string };

function SwipeAction({ icon, title, className }: SwipeActionProps) {
  return (
    <View className={`items-center justify-center ${className}`} style={styles.action}>
      <Icon name={icon} color="screen" />
      <AppText variant="smallStrong" color="screen">
        {title}
      </AppText>
    </View>
  );
}

type SwipeableRowProps = {
  label: string;
  onEdit(): unknown;
  onDelete(): unknown;
  children: ReactNode;
};

/**
 * A card row: a tap or a swipe right edits, and a swipe left deletes. It never stays open, so it
 * does without `ReanimatedSwipeable`, which mounts six animated views for each row.
 */
export function SwipeableRow({ label, onEdit, onDelete, children }: SwipeableRowProps) {
  const [showsActions, setShowsActions] = useState(false);
  const offsetX = useSharedValue(0);
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offsetX.get() }] }));

  function handleSwipe(distanceX: number) {
    playLightHaptic();
    if (distanceX < 0) onDelete();
    else onEdit();
  }

  const pan = Gesture.Pan()
    .withTestId("row-swipe")
    .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .onStart(() => scheduleOnRN(setShowsActions, true))
    .onUpdate(({ translationX }) => offsetX.set(clamp(translationX, -ACTION_WIDTH, ACTION_WIDTH)))
    .onEnd(({ translationX, velocityX }, wasReleased) => {
      const distanceX = translationX + velocityX * FLING_SECONDS;
      const isSwipe = wasReleased && Math.abs(distanceX) > TRIGGER_DISTANCE;
      if (isSwipe) scheduleOnRN(handleSwipe, distanceX);
      // After a deletion the list recycles this component for a row that must not appear open.
      const timing = isSwipe ? { duration: 0 } : RETURN_TIMING;
      offsetX.set(
        withTiming(0, timing, (isFinished) => {
          if (isFinished) scheduleOnRN(setShowsActions, false);
        }),
      );
    });

  return (
    <View className="overflow-hidden">
      {showsActions && (
        <View aria-hidden className="absolute inset-0 flex-row justify-between">
          <SwipeAction icon="pencil-outline" title="Edit" className="bg-brand" />
          <SwipeAction icon="trash-can-outline" title="Delete" className="bg-danger" />
        </View>
      )}
      <GestureDetector gesture={pan}>
        <Animated.View style={[styles.row, offsetStyle]}>
          <Touchable
            aria-label={label}
            accessibilityActions={[{ name: "delete", label: "Delete" }]}
            onAccessibilityAction={({ nativeEvent }) =>
              nativeEvent.actionName === "delete" && onDelete()
            }
            onPress={onEdit}
            className="min-h-14 flex-row items-center gap-3 px-4 py-2.5"
          >
            {children}
          </Touchable>
        </Animated.View>
      </GestureDetector>
    </View>
  );
}
