import { useState, type ReactNode } from "react";
import { describeUnreadableRow, describeUnusedTable } from "@/domain/import/importText";
import type { UnreadableRow } from "@/domain/import/readTableRows";
import type { Table } from "@/domain/import/readTables";
import { useBackButton } from "@/hooks/useBackButton";
import { AppText } from "../ui/AppText";
import { Button } from "../ui/Button";
import { Card } from "../ui/Card";
import { FormScreen } from "../ui/FormScreen";
import { ListRow } from "../ui/ListRow";
import { RowGroup } from "../ui/RowGroup";
import { SegmentedControl } from "../ui/SegmentedControl";

const ROWS_PER_PAGE = 50;

const EXISTING_SEGMENTS = [
  { value: "keep", label: "Keep mine" },
  { value: "replace", label: "Use the file’s" },
] as const;

type DetailPageProps = { headline: string; onBack(): void; children: ReactNode };

/** A page behind one row of the preview. */
export function DetailPage({ headline, onBack, children }: DetailPageProps) {
  useBackButton(onBack);
  return (
    <FormScreen
      title="Import"
      exit="back"
      onExit={onBack}
      footer={<Button variant="neutral" title="Done" onPress={onBack} />}
    >
      <AppText role="heading" variant="heading">
        {headline}
      </AppText>
      {children}
    </FormScreen>
  );
}

type ExistingDataChoiceProps = {
  replacesExisting: boolean;
  onChange(replacesExisting: boolean): void;
};

export function ExistingDataChoice({ replacesExisting, onChange }: ExistingDataChoiceProps) {
  return (
    <Card>
      <SegmentedControl
        label="Dates that you already have"
        segments={EXISTING_SEGMENTS}
        value={replacesExisting ? "replace" : "keep"}
        onChange={(value) => onChange(value === "replace")}
      />
      <AppText variant="small" color="subtle">
        {replacesExisting
          ? "What you logged on those dates is replaced. Undoing the import brings it back."
          : "Those dates stay as they are, and nothing from the file is added to them."}
      </AppText>
    </Card>
  );
}

export function UnreadableRowList({ rows }: { rows: UnreadableRow[] }) {
  const [shownCount, setShownCount] = useState(ROWS_PER_PAGE);
  return (
    <>
      <RowGroup footnote="These rows are left out. To include them, correct the file and choose it again.">
        {rows.slice(0, shownCount).map((row, index) => (
          <ListRow key={index} title={describeUnreadableRow(row)} detail={row.tableLabel} />
        ))}
      </RowGroup>
      {rows.length > shownCount && (
        <Button
          variant="tinted"
          title="Show more"
          onPress={() => setShownCount(shownCount + ROWS_PER_PAGE)}
        />
      )}
    </>
  );
}

export function UnusedTableList({ tables }: { tables: Table[] }) {
  return (
    <RowGroup>
      {tables.map((table, index) => (
        <ListRow key={index} title={table.label} detail={`It ${describeUnusedTable(table)}.`} />
      ))}
    </RowGroup>
  );
}
