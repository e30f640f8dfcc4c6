import type { ImportRecord } from "@/domain/import/importRecord";
import { describeImportCounts, formatSpan } from "@/domain/import/importText";
import type { ImportFlow } from "@/hooks/import/useImportFlow";
import { useConfirmation } from "@/hooks/useConfirmation";
import { useRecords } from "@/hooks/useRecords";
import { AppText } from "../ui/AppText";
import { Button } from "../ui/Button";
import { ListRow } from "../ui/ListRow";
import { RowGroup } from "../ui/RowGroup";
import { ImportScreen } from "./ImportScreen";

const DIARY_SOURCES = {
  MyFitnessPal: "Nutrition, then Export (needs Premium). It emails you a ZIP file.",
  Cronometer:
    "On its website: More, Your Account, Export Data. Take Food & Recipe Entries and Biometrics.",
  MacroFactor: "More, then Data Export. Include the food log and scale weight.",
  "Lose It!": "Sign in on its website, then open loseit.com/export/data.",
  Wheypoint: "Settings, then Export CSV.",
};

const WEIGHT_SOURCES = {
  Withings: "Profile, Settings, Export All Health Data. It emails you a ZIP file.",
  Renpho: "Trends, then the history list, then Export.",
  Libra: "Export its database as a CSV file.",
};

type SourceGroupProps = { title: string; footnote?: string; sources: Record<string, string> };

function SourceGroup({ sources, ...groupProps }: SourceGroupProps) {
  return (
    <RowGroup {...groupProps}>
      {Object.entries(sources).map(([app, steps]) => (
        <ListRow key={app} title={app} detail={steps} />
      ))}
    </RowGroup>
  );
}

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
      <SourceGroup title="Export your diary" sources={DIARY_SOURCES} />
      <SourceGroup
        title="Export your weigh-ins"
        sources={WEIGHT_SOURCES}
        footnote="Your own spreadsheet works too, if it has a Date column beside Calories, Protein or Weight."
      />
    </ImportScreen>
  );
}
