import type { ReactNode } from "react";
import { View } from "react-native";
import { AppText } from "./AppText";
import { Divider } from "./Divider";
import { Icon, type IconName } from "./Icon";
import { Touchable } from "./Touchable";

export type ListRowProps = {
  title: string;
  detail?: string;
  icon?: IconName;
  isDestructive?: boolean;
  /** Makes the whole row a button, with a chevron. */
  onPress?(): unknown;
  /** Shown at the right. */
  children?: ReactNode;
};

const ROW_CLASSES = "min-h-[52px] flex-row items-center gap-3 px-4 py-1";

export function ListRow({ title, detail, icon, isDestructive, onPress, children }: ListRowProps) {
  const content = (
    <>
      {icon && <Icon name={icon} color={isDestructive ? "dangerText" : "brand"} />}
      <View className="flex-1 py-1.5">
        <AppText color={isDestructive ? "dangerText" : "foreground"}>{title}</AppText>
        {detail ? (
          <AppText variant="small" color="subtle">
            {detail}
          </AppText>
        ) : null}
      </View>
      {children}
    </>
  );

  return (
    <View>
      <Divider className="ml-4" />
      {onPress ? (
        <Touchable onPress={onPress} className={ROW_CLASSES}>
          {content}
          <Icon name="chevron-right" color="decoration" />
        </Touchable>
      ) : (
        <View className={ROW_CLASSES}>{content}</View>
      )}
    </View>
  );
}
