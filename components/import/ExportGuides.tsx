import { View } from "react-native";
import { AppText } from "../ui/AppText";
import { Card } from "../ui/Card";
import type { IconName } from "../ui/Icon";
import { Pill } from "../ui/Pill";
import { DetailPage } from "./ImportDetails";

export type ExportGuide = { app: string; icon: IconName; steps: string[] };

export const EXPORT_GUIDES: ExportGuide[] = [
  {
    app: "MyFitnessPal",
    icon: "notebook-outline",
    steps: [
      "Open Nutrition and tap Export. This needs their Premium plan.",
      "Choose all time as the period.",
      "Save the ZIP file from their email. You don’t need to unpack it.",
    ],
  },
  {
    app: "Cronometer",
    icon: "notebook-outline",
    steps: [
      "Sign in on their website, and open Export Data in your account settings.",
      "Export Food & Recipe Entries for all time.",
      "Export Biometrics too, for your weigh-ins.",
    ],
  },
  {
    app: "MacroFactor",
    icon: "notebook-outline",
    steps: [
      "Open More, then Data Export.",
      "Export all time, with the food log and your scale weight.",
      "Save the spreadsheet to your phone.",
    ],
  },
  {
    app: "Lose It!",
    icon: "notebook-outline",
    steps: [
      "Sign in on their website.",
      "Open loseit.com/export/data.",
      "Save the ZIP file. You don’t need to unpack it.",
    ],
  },
  {
    app: "Withings",
    icon: "scale-bathroom",
    steps: [
      "Open the settings of your profile, and export all health data.",
      "Save the ZIP file from their email. Its weight.csv is all you need.",
    ],
  },
  {
    app: "Renpho",
    icon: "scale-bathroom",
    steps: [
      "Open Trends, then the list of your measurements.",
      "Export them all, and save the CSV file.",
    ],
  },
  {
    app: "Libra",
    icon: "scale-bathroom",
    steps: ["Choose Export in its menu.", "Save the CSV file to your phone."],
  },
  {
    app: "Wheypoint",
    icon: "tray-arrow-up",
    steps: [
      "In your other account, open Settings and tap Export CSV.",
      "Save the file to your phone.",
    ],
  },
];

type ExportGuidePageProps = { guide: ExportGuide; onBack(): void };

export function ExportGuidePage({ guide, onBack }: ExportGuidePageProps) {
  return (
    <DetailPage headline={`Export from ${guide.app}`} onBack={onBack}>
      <Card>
        {[...guide.steps, "Come back here and tap Choose files."].map((step, index) => (
          <View key={step} className="flex-row items-center gap-3">
            <Pill text={String(index + 1)} />
            <AppText className="flex-1">{step}</AppText>
          </View>
        ))}
      </Card>
    </DetailPage>
  );
}
