import { ProgressCards } from "@/components/progress/ProgressCards";
import { Button } from "@/components/ui/Button";
import { TabScreen } from "@/components/ui/TabScreen";
import { openWeighIn } from "@/hooks/progress/navigation";
import { useIsNarrowScreen } from "@/hooks/useIsNarrowScreen";

export default function ProgressScreen() {
  const isNarrow = useIsNarrowScreen();
  return (
    <TabScreen
      title="Progress"
      actions={
        <Button
          variant="tinted"
          icon={isNarrow ? undefined : "plus"}
          title="Add weight"
          onPress={() => openWeighIn()}
        />
      }
    >
      <ProgressCards />
    </TabScreen>
  );
}
