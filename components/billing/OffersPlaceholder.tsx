import { ActivityIndicator } from "react-native";
import { colors } from "@/constants/theme";
import { Button } from "../ui/Button";
import { Card } from "../ui/Card";
import { EmptyState } from "../ui/EmptyState";

type OffersPlaceholderProps = { isOnline: boolean; isLoading: boolean; onRetry(): unknown };

/** Takes the place of the plans while they cannot be bought. */
export function OffersPlaceholder({ isOnline, isLoading, onRetry }: OffersPlaceholderProps) {
  return (
    <Card className="min-h-[196px] justify-center py-0">
      {!isOnline && (
        <EmptyState
          icon="cloud-off-outline"
          message="You’re offline. Connect to see prices, or to confirm a plan you already have."
        />
      )}
      {isOnline && isLoading && (
        <ActivityIndicator aria-label="Loading prices" color={colors.brand} />
      )}
      {isOnline && !isLoading && (
        <EmptyState icon="store-alert-outline" message="The store’s prices couldn’t be loaded.">
          <Button variant="tinted" title="Try again" onPress={onRetry} />
        </EmptyState>
      )}
    </Card>
  );
}
