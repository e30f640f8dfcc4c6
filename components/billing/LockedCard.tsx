import { View } from "react-native";
import type { PaywallReason } from "@/domain/freeLimits";
import { openPaywall } from "@/hooks/navigation";
import { AppText } from "../ui/AppText";
import { Card, CardHeader } from "../ui/Card";
import type { IconName } from "../ui/Icon";
import { Touchable } from "../ui/Touchable";
import { LockedIllustration, type IllustrationName } from "./LockedIllustration";
import { PaidPill } from "./PaidPill";

type LockedCardProps = {
  icon: IconName;
  title: string;
  description: string;
  illustration: IllustrationName;
  reason: PaywallReason;
  /** Runs before the Paywall opens. */
  onPress?(): void;
};

/** Takes the place of a paid card on the free tier, and opens the Paywall. */
export function LockedCard(props: LockedCardProps) {
  const { icon, title, description, illustration, reason, onPress } = props;

  function handlePress() {
    onPress?.();
    openPaywall(reason);
  }

  return (
    <Touchable onPress={handlePress}>
      <Card>
        <CardHeader icon={icon} title={title}>
          <PaidPill />
        </CardHeader>
        <View className="flex-row items-center gap-4">
          <AppText variant="small" color="subtle" className="flex-1">
            {description}
          </AppText>
          <LockedIllustration name={illustration} />
        </View>
      </Card>
    </Touchable>
  );
}
