import { View } from "react-native";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { AppText } from "../ui/AppText";
import { Icon, type IconName } from "../ui/Icon";

type StatusMessageProps = { icon: IconName; title: string; detail: string };

/** Says what stands between the user and a product. */
export function StatusMessage({ icon, title, detail }: StatusMessageProps) {
  useAnnouncement(`${title}. ${detail}`);
  return (
    <View
      accessible
      role="alert"
      className="flex-row items-center gap-3 rounded-control bg-raised p-4"
    >
      <Icon name={icon} size={28} />
      <View className="flex-1 gap-0.5">
        <AppText variant="cardTitle">{title}</AppText>
        <AppText variant="small" color="subtle">
          {detail}
        </AppText>
      </View>
    </View>
  );
}
