import { router } from "expo-router";
import { ESTIMATE_DISCLAIMER } from "@/domain/disclaimer";
import { AppText } from "../ui/AppText";
import { Touchable } from "../ui/Touchable";

/** The estimate disclaimer. The whole line opens Sources, so that the target is large enough. */
export function SourcesNote() {
  return (
    <Touchable
      role="link"
      onPress={() => router.navigate("/sources")}
      className="-my-2 min-h-touch justify-center"
    >
      <AppText variant="small" color="subtle">
        {ESTIMATE_DISCLAIMER}{" "}
        <AppText variant="small" color="subtle" className="underline">
          Sources
        </AppText>
      </AppText>
    </Touchable>
  );
}
