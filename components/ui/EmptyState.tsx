import type { ReactNode } from "react";
import { View } from "react-native";
import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";

type EmptyStateProps = { icon: IconName; title?: string; message: string; children?: ReactNode };

/** A large icon, one line, and the actions (`children`) that lead on. */
export function EmptyState({ icon, title, message, children }: EmptyStateProps) {
  return (
    <View className="items-center gap-3 px-4 py-8">
      <Icon name={icon} size={48} color="decoration" />
      {title && (
        <AppText variant="cardTitle" className="-mb-2 text-center">
          {title}
        </AppText>
      )}
      <AppText color="subtle" className="text-center">
        {message}
      </AppText>
      {children && <View className="mt-1 w-full max-w-72 gap-2">{children}</View>}
    </View>
  );
}
