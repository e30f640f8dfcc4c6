import { Stack, useIsFocused } from "expo-router";
import { IsSubscribedContext } from "@/hooks/useStoreQuery";
import { HEADER_OPTIONS, LARGE_HEADER_OPTIONS } from "../ui/nativeHeader";

/** A stack of `FormScreen`s. */
export function FormStack() {
  return <Stack screenOptions={HEADER_OPTIONS} />;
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
