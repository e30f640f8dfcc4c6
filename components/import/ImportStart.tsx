import { useState } from "react";
import type { ImportRecord } from "@/domain/import/importRecord";
import { describeImportCounts, formatSpan } from "@/domain/import/importText";
import type { ImportFlow } from "@/hooks/import/useImportFlow";
import { useConfirmation } from "@/hooks/useConfirmation";
import { useRecords } from "@/hooks/useRecords";
import { AppText } from "../ui/AppText";
import { Button } from "../ui/Button";
import { ListRow } from "../ui/ListRow";
import { RowGroup } from "../ui/RowGroup";
import { EXPORT_GUIDES, ExportGuidePage, type ExportGuide } from "./ExportGuides";
import { ImportScreen } from "./ImportScreen";

function EarlierImports({ onUndo }: { onUndo(importId: string): unknown }) {
  const { data: imports = [] } = useRecords("import");
  const requestConfirmation = useConfirmation();
  if (imports.length === 0) return null;

  async function confirmUndo(record: ImportRecord) {
    const isConfirmed = await requestConfirmation({
      title: "Undo this import?",
      message: `This removes its ${describeImportCounts(record)}, with any edits you made to them. Anything it replaced comes back.`,
      confirmLabel: "Undo import",
      isDestructive: true,
    });
    if (isConfirmed) await onUndo(record.id);
  }

  return (
    <RowGroup title="Your imports">
      {[...imports]
        .sort((left, right) => right.importedAt - left.importedAt)
        .map((record) => (
          <ListRow
            key={record.id}
            title={record.name}
            detail={`${describeImportCounts(record)}\n${formatSpan({ from: record.firstDate, to: record.lastDate })}`}
          >
            <Button
              variant="neutral"
              title="Undo"
              label={`Undo import of ${record.name}`}
              onPress={() => confirmUndo(record)}
            />
          </ListRow>
        ))}
    </RowGroup>
  );
}

export function ImportStart({ flow }: { flow: ImportFlow }) {
  const [openGuide, setOpenGuide] = useState<ExportGuide | null>(null);
  if (openGuide) return <ExportGuidePage guide={openGuide} onBack={() => setOpenGuide(null)} />;

  return (
    <ImportScreen
      flow={flow}
      headline="Bring your history with you."
      actions={
        <Button icon="folder-open-outline" title="Choose files" onPress={flow.chooseFiles} />
      }
    >
      <AppText color="subtle">
        Export from your old app, then choose its CSV, XLSX or ZIP files here. They are read on this
        phone, and you see what they hold before anything is added.
      </AppText>
      <EarlierImports onUndo={flow.startUndo} />
      <RowGroup
        title="How to export from"
        footnote="Your own spreadsheet works too, if it has a Date column beside Calories, Protein or Weight."
      >
        {EXPORT_GUIDES.map((guide) => (
          <ListRow
            key={guide.app}
            icon={guide.icon}
            title={guide.app}
            onPress={() => setOpenGuide(guide)}
          />
        ))}
      </RowGroup>
    </ImportScreen>
  );
}
