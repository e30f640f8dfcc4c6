import Constants from "expo-constants";
import { Linking, View } from "react-native";
import { LegalLinks } from "@/components/account/LegalLinks";
import { AppText } from "@/components/ui/AppText";
import { FormScreen } from "@/components/ui/FormScreen";
import { ListRow } from "@/components/ui/ListRow";
import { Logo } from "@/components/ui/Logo";
import { RowGroup } from "@/components/ui/RowGroup";
import { ESTIMATE_DISCLAIMER } from "@/domain/disclaimer";

const DATA_SOURCES = [
  {
    title: "Open Food Facts",
    detail: "Packaged products, by its contributors, under the Open Database License (ODbL)",
    url: "https://world.openfoodfacts.org/terms-of-use",
  },
  {
    title: "Ciqual",
    detail: "Anses. 2025. Ciqual French food composition table",
    url: "https://ciqual.anses.fr/",
  },
  {
    title: "USDA",
    detail:
      "Agricultural Research Service, Food and Nutrient Database for Dietary Studies 2021–2023",
    url: "https://fdc.nal.usda.gov/",
  },
];

export default function AboutScreen() {
  return (
    <FormScreen title="About" exit="back">
      <View className="items-center gap-1 py-2">
        <Logo size={64} />
        <AppText variant="heading">Wheypoint</AppText>
        <AppText variant="small" color="subtle">
          Version {Constants.expoConfig?.version}
        </AppText>
      </View>
      <RowGroup title="Food data" footnote={ESTIMATE_DISCLAIMER}>
        {DATA_SOURCES.map(({ url, ...source }) => (
          <ListRow key={url} {...source} onPress={() => Linking.openURL(url)} />
        ))}
      </RowGroup>
      <RowGroup title="Privacy">
        <ListRow
          icon="shield-check-outline"
          title="Stored in the EU (Frankfurt)"
          detail="No ads, no tracking, no data selling"
        />
      </RowGroup>
      <LegalLinks />
    </FormScreen>
  );
}
