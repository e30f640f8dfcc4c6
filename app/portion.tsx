import { Redirect } from "expo-router";
import { PortionSheet } from "@/components/logging/PortionSheet";
import { usePortionDraftStore } from "@/stores/portionDraftStore";

export default function PortionRoute() {
  const draft = usePortionDraftStore((state) => state.draft);
  return draft ? <PortionSheet key={draft.portion.food.id} draft={draft} /> : <Redirect href="/" />;
}
