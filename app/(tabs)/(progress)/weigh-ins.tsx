import { WeighInList } from "@/components/progress/WeighInList";
import { IconButton } from "@/components/ui/IconButton";
import { TabScreen } from "@/components/ui/TabScreen";
import { openWeighIn } from "@/hooks/progress/navigation";
import { useCloseScreen } from "@/hooks/useCloseScreen";

export default function WeighInsScreen() {
  const closeScreen = useCloseScreen();
  return (
    <TabScreen
      title="Weigh-ins"
      onBack={closeScreen}
      actions={
        <IconButton
          isRound
          icon="plus"
          color="brand"
          label="Add weight"
          onPress={() => openWeighIn()}
        />
      }
    >
      <WeighInList />
    </TabScreen>
  );
}
