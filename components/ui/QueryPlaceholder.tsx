import { ActivityIndicator, View } from "react-native";
import { colors } from "@/constants/theme";
import type { QueryStatus } from "@/hooks/useStoreQuery";
import { Button } from "./Button";
import { EmptyState } from "./EmptyState";

type QueryPlaceholderProps = { query: QueryStatus };

/** The loading or error state of a query that has no data yet. */
export function QueryPlaceholder({ query }: QueryPlaceholderProps) {
  if (query.isError) {
    return (
      <EmptyState icon="alert-circle-outline" message="This couldn’t be loaded. Nothing is lost.">
        <Button variant="tinted" title="Try again" onPress={() => query.refetch()} />
      </EmptyState>
    );
  }
  return (
    <View className="items-center py-12">
      <ActivityIndicator aria-label="Loading" color={colors.brand} />
    </View>
  );
}
