import { Stack, useIsFocused } from "expo-router";
import { IsSubscribedContext } from "@/hooks/useStoreQuery";
import { LARGE_HEADER_OPTIONS } from "../ui/nativeHeader";

/** A stack whose screens draw their own title bars. */
export function PlainStack() {
  return <Stack screenOptions={{ headerShown: false }} />;
}

/** A stack of `TabScreen`s. */
export function TabStack() {
  return <Stack screenOptions={LARGE_HEADER_OPTIONS} />;
}

/** A `TabStack` that stops refreshing its queries while hidden, so it cannot slow down logging. */
export function PausingStack() {
  return (
    <IsSubscribedContext value={useIsFocused()}>
      <TabStack />
    </IsSubscribedContext>
  );
}
