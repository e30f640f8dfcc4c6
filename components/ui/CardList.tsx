import type { ReactNode } from "react";
import { ScrollView } from "react-native";

type CardListProps = { children: ReactNode };

/** A tab's scrolling cards. */
export function CardList({ children }: CardListProps) {
  return (
    <ScrollView
      contentInsetAdjustmentBehavior="automatic"
      showsVerticalScrollIndicator={false}
      contentContainerClassName="gap-3 px-4 pb-6 pt-2"
    >
      {children}
    </ScrollView>
  );
}
