import type { ReactNode } from "react";
import { View } from "react-native";
import { AppText } from "./AppText";
import { CONTINUOUS_CORNERS } from "./Card";
import { SectionLabel } from "./SectionLabel";

type RowGroupProps = { title?: string; footnote?: string; children: ReactNode };

/** A card of `ListRow`s under an upper-case label. */
export function RowGroup({ title, footnote, children }: RowGroupProps) {
  return (
    <View className="gap-2">
      {title && <SectionLabel className="px-4 pt-2">{title}</SectionLabel>}
      <View className="overflow-hidden rounded-card bg-card" style={CONTINUOUS_CORNERS}>
        {/* Every row draws a hairline above itself; the offset clips the first one. */}
        <View className="-mt-px">{children}</View>
      </View>
      {footnote && (
        <AppText variant="small" color="subtle" className="px-4">
          {footnote}
        </AppText>
      )}
    </View>
  );
}
