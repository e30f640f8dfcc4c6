import { reloadAppAsync } from "expo";
import { hide as hideSplashScreen } from "expo-splash-screen";
import { useEffect } from "react";
import { View } from "react-native";
import { Button } from "../ui/Button";
import { EmptyState } from "../ui/EmptyState";

export function FatalErrorScreen() {
  useEffect(() => {
    hideSplashScreen();
  }, []);

  return (
    <View className="flex-1 justify-center bg-screen">
      <EmptyState
        icon="alert-circle-outline"
        message="Wheypoint ran into a problem. Everything you logged is still saved. If it happens again, update the app and check your phone’s free storage."
      >
        <Button title="Restart" onPress={() => reloadAppAsync()} />
      </EmptyState>
    </View>
  );
}
