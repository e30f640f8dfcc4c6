import { HiddenHistoryNotice } from "@/components/import/HiddenHistoryNotice";
import { HistoryCard } from "@/components/import/HistoryCard";
import { ImportPreviewStep } from "@/components/import/ImportPreviewStep";
import { ImportScreen } from "@/components/import/ImportScreen";
import { ImportStart } from "@/components/import/ImportStart";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import type { ImportRecord } from "@/domain/import/importRecord";
import { useImportFlow, type ImportFlow } from "@/hooks/import/useImportFlow";
import { returnToToday } from "@/hooks/navigation";

type ImportDoneProps = { flow: ImportFlow; record: ImportRecord };

function ImportDone({ flow, record }: ImportDoneProps) {
  return (
    <ImportScreen
      flow={flow}
      headline="Your history is in."
      actions={<Button title="Go to Today" onPress={returnToToday} />}
    >
      <HistoryCard span={{ from: record.firstDate, to: record.lastDate }} counts={record} />
      <HiddenHistoryNotice firstDate={record.firstDate} />
      <AppText variant="small" color="subtle">
        {record.foods.length > 0 && "Search now finds the foods you ate. "}
        You can undo this at any time under Import in Settings.
      </AppText>
    </ImportScreen>
  );
}

export default function ImportRoute() {
  const flow = useImportFlow();
  const { step } = flow;
  switch (step.name) {
    case "start":
      return <ImportStart flow={flow} />;
    case "preview":
      return <ImportPreviewStep flow={flow} history={step.history} />;
    case "done":
      return <ImportDone flow={flow} record={step.record} />;
  }
}
