import { Redirect } from "expo-router";
import { useState } from "react";
import { PortionSheet } from "@/components/logging/PortionSheet";
import { usePortionRequest, type PortionDraft } from "@/hooks/navigation";

export default function PortionRoute() {
  const request = usePortionRequest();
  const [correctedDraft, setCorrectedDraft] = useState<PortionDraft>();
  if (!request) return <Redirect href="/" />;

  const draft = correctedDraft ?? request.input;
  return (
    <PortionSheet
      key={draft.portion.food.id}
      draft={draft}
      onCorrected={setCorrectedDraft}
      onLogged={request.resolve}
    />
  );
}
