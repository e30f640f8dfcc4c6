import { Stack, useIsFocused } from "expo-router";
import { IsSubscribedContext } from "@/hooks/useStoreQuery";

/** A stack whose screens draw their own title bars. */
export function PlainStack() {
  return <Stack screenOptions={{ headerShown: false }} />;
}

/** A `PlainStack` that stops refreshing its queries while hidden, so it cannot slow down logging. */
export function PausingStack() {
  return (
    <IsSubscribedContext value={useIsFocused()}>
      <PlainStack />
    </IsSubscribedContext>
  );
}
