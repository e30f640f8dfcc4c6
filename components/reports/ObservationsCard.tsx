import { bindUnits } from "@/domain/progress/sentences";
import { AppText } from "../ui/AppText";
import { Card, CardHeader } from "../ui/Card";

type ObservationsCardProps = { sentences: string[] };

export function ObservationsCard({ sentences }: ObservationsCardProps) {
  if (sentences.length === 0) return null;
  return (
    <Card>
      <CardHeader icon="lightbulb-outline" title="Worth knowing" />
      {sentences.map((sentence) => (
        <AppText key={sentence}>{bindUnits(sentence)}</AppText>
      ))}
    </Card>
  );
}
