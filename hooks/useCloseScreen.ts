import { router, useNavigation } from "expo-router";
import { useCallback } from "react";

/** Returns a function that leaves the calling screen. A repeated call does not leave another. */
export function useCloseScreen(): () => void {
  const navigation = useNavigation();
  return useCallback(() => {
    if (!navigation.isFocused()) return;
    if (navigation.canGoBack()) navigation.goBack();
    else router.replace("/");
  }, [navigation]);
}
