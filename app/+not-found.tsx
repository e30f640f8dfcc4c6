import { router } from "expo-router";
import { View } from "react-native";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";

export default function NotFoundScreen() {
  return (
    <View className="flex-1 justify-center bg-screen">
      <EmptyState icon="map-marker-question-outline" message="That link doesn’t lead anywhere.">
        <Button title="Open Wheypoint" onPress={() => router.replace("/")} />
      </EmptyState>
    </View>
  );
}
