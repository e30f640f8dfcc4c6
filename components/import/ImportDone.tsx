import type { ImportRecord } from "@/domain/import/importRecord";
import type { ImportFlow } from "@/hooks/import/useImportFlow";
import { returnToToday } from "@/hooks/navigation";
import { AppText } from "../ui/AppText";
import { Button } from "../ui/Button";
import { HiddenHistoryNotice } from "./HiddenHistoryNotice";
import { HistoryCard } from "./HistoryCard";
import { ImportScreen } from "./ImportScreen";

type ImportDoneProps = { flow: ImportFlow; record: ImportRecord };

export function ImportDone({ flow, record }: ImportDoneProps) {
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
