import { useState } from "react";
import {
  describeImportCounts,
  describeUnreadableRow,
  describeUnusedTable,
  getPreviewHeadline,
} from "@/domain/import/importText";
import type { History } from "@/domain/import/readHistory";
import { formatCount } from "@/domain/text";
import type { ImportFlow } from "@/hooks/import/useImportFlow";
import { useImportPreview } from "@/hooks/import/useImportPreview";
import { Button } from "../ui/Button";
import { ListRow } from "../ui/ListRow";
import { QueryPlaceholder } from "../ui/QueryPlaceholder";
import { RowGroup } from "../ui/RowGroup";
import { blockScreenTouches } from "../ui/TouchBlocker";
import { HiddenHistoryNotice } from "./HiddenHistoryNotice";
import { HistoryCard } from "./HistoryCard";
import {
  DetailPage,
  ExistingDataChoice,
  UnreadableRowList,
  UnusedTableList,
} from "./ImportDetails";
import { DateOrderCard, WeightUnitCard } from "./ImportQuestions";
import { ImportScreen } from "./ImportScreen";

type PreviewState = ReturnType<typeof useImportPreview>;

/** The preview rows for existing dates, unreadable rows and unused tables. Each opens its `page`. */
function listDetailRows({
  preview,
  existingCounts,
  replacesExisting,
  setReplacesExisting,
}: PreviewState) {
  const { unreadableRows, unusedTables } = preview;
  const existingCount = existingCounts.dayCount + existingCounts.weighInCount;
  const [unreadableRow] = unreadableRows;
  const [unusedTable] = unusedTables;
  const keptText = existingCount === 1 ? "It stays as it is" : "They stay as they are";

  return [
    existingCount > 0 && {
      key: "existing",
      title: `${describeImportCounts(existingCounts)} ${existingCount === 1 ? "is" : "are"} already in your diary`,
      detail: replacesExisting ? "The file replaces what you logged" : keptText,
      page: (
        <ExistingDataChoice replacesExisting={replacesExisting} onChange={setReplacesExisting} />
      ),
    },
    unreadableRow && {
      key: "unreadable",
      title: `${formatCount(unreadableRows.length, "row")} can’t be read`,
      detail: describeUnreadableRow(unreadableRow),
      page: <UnreadableRowList rows={unreadableRows} />,
    },
    unusedTable && {
      key: "unused",
      title: `${formatCount(unusedTables.length, "table")} left out`,
      detail: `${unusedTable.label} ${describeUnusedTable(unusedTable)}`,
      page: <UnusedTableList tables={unusedTables} />,
    },
  ].flatMap((row) => row || []);
}

function getImportTitle({ dayCount, weighInCount }: PreviewState["importedCounts"]): string {
  return `Import ${dayCount > 0 ? formatCount(dayCount, "day") : formatCount(weighInCount, "weigh-in")}`;
}

type ImportPreviewStepProps = { flow: ImportFlow; history: History };

export function ImportPreviewStep({ flow, history }: ImportPreviewStepProps) {
  const state = useImportPreview(history);
  const { preview, unitQuestion, existingQuery, importedCounts, replacesExisting } = state;
  const { span, dateQuestion, dayTotals, entryCount, weighIns } = preview;
  const [openKey, setOpenKey] = useState<string | null>(null);

  if (!existingQuery.data) {
    return (
      <ImportScreen flow={flow} headline={getPreviewHeadline(preview)} actions={null}>
        <QueryPlaceholder query={existingQuery} />
      </ImportScreen>
    );
  }

  const detailRows = listDetailRows(state);
  const openRow = detailRows.find(({ key }) => key === openKey);
  if (openRow) {
    return (
      <DetailPage headline={`${openRow.title}.`} onBack={() => setOpenKey(null)}>
        {openRow.page}
      </DetailPage>
    );
  }

  function startImport() {
    // Cancel appears where this button was.
    blockScreenTouches();
    return flow.startImport(preview, replacesExisting);
  }

  const hasNewData = importedCounts.dayCount + importedCounts.weighInCount > 0;
  return (
    <ImportScreen
      flow={flow}
      headline={hasNewData ? getPreviewHeadline(preview) : "There is nothing new to bring in."}
      actions={
        hasNewData ? (
          <Button title={getImportTitle(importedCounts)} onPress={startImport} />
        ) : (
          <Button variant="tinted" title="Choose other files" onPress={flow.returnToStart} />
        )
      }
    >
      {span && (
        <HistoryCard
          span={span}
          counts={{ dayCount: dayTotals.length, entryCount, weighInCount: weighIns.length }}
          dayTotals={dayTotals}
        />
      )}
      {dateQuestion && <DateOrderCard question={dateQuestion} onChange={flow.chooseDateOrder} />}
      {unitQuestion && <WeightUnitCard {...unitQuestion} />}
      {detailRows.length > 0 && (
        <RowGroup>
          {detailRows.map(({ key, title, detail }) => (
            <ListRow key={key} title={title} detail={detail} onPress={() => setOpenKey(key)} />
          ))}
        </RowGroup>
      )}
      {span && <HiddenHistoryNotice firstDate={span.from} />}
    </ImportScreen>
  );
}
