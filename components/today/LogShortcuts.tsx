import { memo } from "react";
import { View } from "react-native";
import type { DiarySlot } from "@/domain/entry";
import { openAddFood, type AddFoodTab } from "@/hooks/navigation";
import { Button } from "../ui/Button";
import type { IconName } from "../ui/Icon";

const SHORTCUTS: { tab: AddFoodTab; title: string; icon: IconName }[] = [
  { tab: "search", title: "Search", icon: "magnify" },
  { tab: "scan", title: "Scan", icon: "barcode-scan" },
  { tab: "quick", title: "Quick add", icon: "lightning-bolt" },
];

export const LogShortcuts = memo(function LogShortcuts(slot: DiarySlot) {
  return (
    <View className="flex-row flex-wrap gap-1.5">
      {SHORTCUTS.map(({ tab, title, icon }) => (
        <Button
          key={tab}
          isCompact
          variant="tinted"
          title={title}
          icon={icon}
          className="flex-auto"
          onPress={() => openAddFood(slot, tab)}
        />
      ))}
    </View>
  );
});
