import { Linking } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { FormScreen } from "@/components/ui/FormScreen";
import { ListRow } from "@/components/ui/ListRow";
import { Notice } from "@/components/ui/Notice";
import { RowGroup } from "@/components/ui/RowGroup";
import { ESTIMATE_DISCLAIMER } from "@/domain/disclaimer";
import { SOURCE_TOPICS } from "@/domain/plan/sources";
import { bindUnits } from "@/domain/text";

export default function SourcesScreen() {
  return (
    <FormScreen title="Sources" exit="close">
      <Notice
        message={`${ESTIMATE_DISCLAIMER} Ask a doctor before changing your diet if you are pregnant, have a medical condition or have had an eating disorder.`}
      />
      {SOURCE_TOPICS.map(({ title, method, sources }) => (
        <RowGroup key={title} title={title}>
          <AppText color="subtle" className="px-4 py-3">
            {bindUnits(method)}
          </AppText>
          {sources.map((source) => (
            <ListRow
              key={source.url}
              icon="open-in-new"
              title={source.title}
              detail={source.citation}
              onPress={() => Linking.openURL(source.url)}
            />
          ))}
        </RowGroup>
      ))}
    </FormScreen>
  );
}
