import { useRef, type ReactNode } from "react";
import { View } from "react-native";
import Swipeable, {
  SwipeDirection,
  type SwipeableMethods,
} from "react-native-gesture-handler/ReanimatedSwipeable";
import { playLightHaptic } from "@/services/haptics";
import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { Touchable } from "./Touchable";

const TRIGGER_DISTANCE = 64;

type SwipeActionProps = { icon: IconName; title: string; className: string };

function SwipeAction({ icon, title, className }: SwipeActionProps) {
  return (
    <View aria-hidden className={`w-24 items-center justify-center ${className}`}>
      <Icon name={icon} color="screen" />
      <AppText variant="smallStrong" color="screen">
        {title}
      </AppText>
    </View>
  );
}

const renderEditAction = () => (
  <SwipeAction icon="pencil-outline" title="Edit" className="bg-brand" />
);
const renderDeleteAction = () => (
  <SwipeAction icon="trash-can-outline" title="Delete" className="bg-danger" />
);

type SwipeableRowProps = {
  label: string;
  onEdit(): unknown;
  onDelete(): unknown;
  children: ReactNode;
};

/** A card row: a tap or a swipe right edits, and a swipe left deletes. */
export function SwipeableRow({ label, onEdit, onDelete, children }: SwipeableRowProps) {
  const swipeable = useRef<SwipeableMethods>(null);

  function handleSwipe(direction: SwipeDirection) {
    playLightHaptic();
    // The list recycles this component for another row, which must not appear open.
    swipeable.current?.reset();
    if (direction === SwipeDirection.LEFT) onDelete();
    else onEdit();
  }

  return (
    <Swipeable
      ref={swipeable}
      leftThreshold={TRIGGER_DISTANCE}
      rightThreshold={TRIGGER_DISTANCE}
      overshootLeft={false}
      overshootRight={false}
      renderLeftActions={renderEditAction}
      renderRightActions={renderDeleteAction}
      onSwipeableWillOpen={handleSwipe}
    >
      <View className="bg-card">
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
      </View>
    </Swipeable>
  );
}
