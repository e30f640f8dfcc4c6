import { memo, useMemo, type ReactNode } from "react";
import type { LiveRecord } from "@/db/recordReads";
import { sortByName } from "@/domain/nameFilter";
import { getDefaultPortion } from "@/domain/portion";
import { useUnits } from "@/hooks/contexts";
import { openRecordEditor } from "@/hooks/myFoods/navigation";
import { useDeleteOwnRecord } from "@/hooks/myFoods/useRecordEditor";
import { useRecords } from "@/hooks/useRecords";
import { RecordList } from "./RecordList";
import { RecordRow } from "./RecordRow";
import { summarizePortion } from "./RowSummary";

type CustomFoodRowProps = { food: LiveRecord<"food"> };

const CustomFoodRow = memo(function CustomFoodRow({ food }: CustomFoodRowProps) {
  const { foodUnit } = useUnits();
  const deleteOwnRecord = useDeleteOwnRecord();
  return (
    <RecordRow
      summary={summarizePortion(getDefaultPortion(food), foodUnit)}
      syncState={food.syncState}
      onEdit={() => openRecordEditor("food", food.id)}
      onDelete={() => deleteOwnRecord("food", food)}
    />
  );
});

type CustomFoodListProps = { header: ReactNode };

export function CustomFoodList({ header }: CustomFoodListProps) {
  const query = useRecords("food");
  const foods = useMemo(() => query.data && sortByName(query.data), [query.data]);
  return (
    <RecordList
      kind="food"
      header={header}
      query={query}
      records={foods}
      renderRecord={(food) => <CustomFoodRow food={food} />}
    />
  );
}
