import { View } from "react-native";
import { useIsNarrowScreen } from "@/hooks/useIsNarrowScreen";
import { AppText } from "../ui/AppText";
import { Icon, type IconName } from "../ui/Icon";

const BENEFITS: { icon: IconName; name: string; detail: string }[] = [
  { icon: "fire", name: "Real expenditure", detail: "from your own data" },
  { icon: "flag-checkered", name: "A projected date", detail: "for your target weight" },
  { icon: "target", name: "A weekly check-in", detail: "and adaptive goals" },
  { icon: "clipboard-text-outline", name: "Reports", detail: "by week, month and quarter" },
  { icon: "calendar-month", name: "Full history", detail: "with heatmap and insights" },
  { icon: "infinity", name: "Unlimited foods and meals", detail: "and CSV export" },
];

export function BenefitList() {
  const isNarrowScreen = useIsNarrowScreen();
  return (
    <View role="list" className="gap-2 px-1">
      {BENEFITS.map(({ icon, name, detail }) => (
        <View key={name} role="listitem" className="flex-row gap-2.5">
          <Icon name={icon} />
          <AppText
            variant={isNarrowScreen ? "small" : "normal"}
            color="subtle"
            className="flex-1 self-center"
          >
            <AppText variant={isNarrowScreen ? "smallStrong" : "strong"}>{name}</AppText> {detail}
          </AppText>
        </View>
      ))}
    </View>
  );
}
