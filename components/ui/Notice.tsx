import type { ReactNode } from "react";
import { View } from "react-native";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";

const TONES = {
  info: { className: "bg-brand/10", color: "brand", icon: "information-outline" },
  error: { className: "bg-danger/15", color: "dangerText", icon: "alert-circle-outline" },
} as const;

type NoticeProps = {
  message: string;
  tone?: keyof typeof TONES;
  icon?: IconName;
  /** Buttons, shown in a row under the message. */
  children?: ReactNode;
};

export function Notice({ message, tone = "info", icon, children }: NoticeProps) {
  const toneStyle = TONES[tone];
  useAnnouncement(tone === "error" ? message : undefined);
  return (
    <View className={`rounded-control px-3 ${toneStyle.className}`}>
      <View role={tone === "error" ? "alert" : undefined} className="flex-row gap-2 py-3">
        <Icon name={icon ?? toneStyle.icon} color={toneStyle.color} />
        <AppText variant="small" className="flex-1 self-center">
          {message}
        </AppText>
      </View>
      {children && <View className="-mt-3 flex-row flex-wrap justify-end gap-x-2">{children}</View>}
    </View>
  );
}
