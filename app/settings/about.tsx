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
    title: "USDA FoodData Central",
    detail:
      "Agricultural Research Service: FNDDS 2021–2023, SR Legacy 2018 and Branded Foods, October 2026",
    url: "https://fdc.nal.usda.gov/",
  },
  {
    title: "CoFID",
    detail:
      "Public Health England (2021), McCance and Widdowson’s Composition of Foods Integrated Dataset. Contains public sector information licensed under the Open Government Licence v3.0",
    url: "https://www.nationalarchives.gov.uk/doc/open-government-licence/version/3/",
  },
  {
    title: "Bundeslebensmittelschlüssel 4.0",
    detail:
      "Max Rubner-Institut (2025), DOI 10.25826/Data20251217-134202-0, under CC BY 4.0, with changes",
    url: "https://creativecommons.org/licenses/by/4.0/",
  },
  {
    title: "Ciqual",
    detail: "Anses. 2025. Ciqual French food composition table, under the Etalab Open Licence 2.0",
    url: "https://ciqual.anses.fr/",
  },
  {
    title: "MenuStat",
    detail:
      "US chains’ 2018 menus, by the NYC Department of Health and Mental Hygiene, from NYC Open Data",
    url: "https://data.cityofnewyork.us/d/qgc5-ecnb",
  },
];

const DATA_NOTE =
  "We shortened names, merged duplicates, added portions and worked out dishes marked “typical recipe” from their ingredients. Carbs in these foods leave out fibre, which US labels count in.";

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
      <RowGroup title="Food data" footnote={`${DATA_NOTE} ${ESTIMATE_DISCLAIMER}`}>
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
