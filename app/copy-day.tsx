import pluralize from "pluralize";
import { CopyForm } from "@/components/diary/CopyForm";
import { Sheet, SheetScrollView } from "@/components/ui/Sheet";
import { SheetHeader } from "@/components/ui/SheetChrome";
import { formatRelativeDay } from "@/domain/calendarDate";
import { formatGrams, sumNutrients } from "@/domain/nutrients";
import { useDiary } from "@/hooks/contexts";
import { useMealEntries } from "@/hooks/diary/useDayEntries";
import { useSlotParams } from "@/hooks/diary/useSlotParams";

export default function CopyDaySheet() {
  const { date } = useSlotParams();
  const { today } = useDiary();
  const entries = useMealEntries(date) ?? [];
  const subtitleParts = [
    formatRelativeDay(date, today),
    pluralize("entry", entries.length, true),
    `${formatGrams(sumNutrients(entries).proteinG)} protein`,
  ];

  return (
    <Sheet label="Copy this day">
      <SheetScrollView>
        <SheetHeader title="Copy this day" subtitle={subtitleParts.join(" · ")} />
        <CopyForm source={{ date }} entries={entries} />
      </SheetScrollView>
    </Sheet>
  );
}
