import type { ReactNode } from "react";
import { ScrollView } from "react-native";
import { PullProgressNotice } from "../sync/SyncNotices";

type CardListProps = { children: ReactNode };

/** A tab's scrolling cards of figures, under a notice while their history is still arriving. */
export function CardList({ children }: CardListProps) {
  return (
    <ScrollView
      showsVerticalScrollIndicator={false}
      contentContainerClassName="gap-3 px-4 pb-6 pt-2"
    >
      <PullProgressNotice />
      {children}
    </ScrollView>
  );
}
