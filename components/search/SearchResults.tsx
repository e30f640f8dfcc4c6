import { useState } from "react";
import { View } from "react-native";
import type { FoodChoice, FoodReading } from "@/domain/mealText/readSearchText";
import type { FoodSearch } from "@/hooks/search/useFoodSearch";
import { FoodRow, type FoodRowActions } from "../logging/FoodRow";
import { AppText } from "../ui/AppText";
import { Button } from "../ui/Button";
import { DividedRows } from "../ui/Divider";
import { Notice } from "../ui/Notice";
import { SectionLabel } from "../ui/SectionLabel";
import { OtherSources } from "./OtherSources";
import { describeResultKind, SkippedTexts } from "./resultNotes";

/** Few enough to leave the product search and "New food" within reach. */
const COLLAPSED_ROW_COUNT = 5;

type ResultSectionProps = { title: string; choices: FoodChoice[]; actions: FoodRowActions };

function ResultSection({ title, choices, actions }: ResultSectionProps) {
  if (choices.length === 0) return null;
  return (
    <View>
      <SectionLabel className="pt-2">{title}</SectionLabel>
      {/* Rows hold no state, and index keys let each keystroke update them instead of remounting. */}
      <DividedRows>
        {choices.map((choice, index) => (
          <FoodRow
            key={index}
            {...actions}
            portion={choice.portion}
            kind={describeResultKind(choice)}
            isQuickAdd={choice.ownItem?.kind === "quickAdd"}
            note={choice.isEstimated ? "Estimated weight" : undefined}
            // A tap must not log another food or amount than the one typed.
            needsReview={!choice.isExact || choice.amountError !== null}
          />
        ))}
      </DividedRows>
    </View>
  );
}

type SearchResultsProps = { search: FoodSearch; reading: FoodReading; actions: FoodRowActions };

/** The results for one food: its matches, or else what was not found and what is similar. */
export function SearchResults({ search, reading, actions }: SearchResultsProps) {
  const { terms, amount, choices, skippedTexts } = reading;
  const [expandedTerms, setExpandedTerms] = useState<string | null>(null);
  if (terms === "") {
    return (
      <AppText color="subtle" className="py-4 text-center">
        Now type the food’s name.
      </AppText>
    );
  }

  const [firstChoice] = choices;
  const amountError = firstChoice?.amountError ?? amount?.error;
  const tableIndex = choices.findIndex(({ ownItem }) => !ownItem);
  const ownChoices = tableIndex < 0 ? choices : choices.slice(0, tableIndex);
  const otherChoices = choices.slice(ownChoices.length);
  const shownChoices =
    terms === expandedTerms ? otherChoices : otherChoices.slice(0, COLLAPSED_ROW_COUNT);
  const hiddenRowCount = otherChoices.length - shownChoices.length;
  const isFound = firstChoice?.isExact ?? false;
  const otherSources = (
    <OtherSources
      title={
        isFound
          ? "Something else?"
          : `No exact match for “${firstChoice?.unmatchedWords.join(" ") || terms}”`
      }
      search={search}
      query={reading}
      actions={actions}
    />
  );

  return (
    <>
      {amountError && <Notice tone="error" message={amountError} />}
      <SkippedTexts texts={skippedTexts} />
      {!isFound && otherSources}
      <ResultSection title="Yours" choices={ownChoices} actions={actions} />
      <ResultSection
        title={isFound ? "Common foods" : "Similar foods"}
        choices={shownChoices}
        actions={actions}
      />
      {hiddenRowCount > 0 && (
        <Button
          variant="plain"
          icon="chevron-down"
          title={`Show ${hiddenRowCount} more`}
          className="-my-3"
          onPress={() => setExpandedTerms(terms)}
        />
      )}
      {isFound && otherSources}
    </>
  );
}
