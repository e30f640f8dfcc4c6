import { router } from "expo-router";
import { countDaysBetween } from "@/domain/calendarDate";
import { getDateInZone } from "@/domain/timeZone";
import { useUpdateProfile } from "@/hooks/account/useUpdateProfile";
import { useDiary } from "@/hooks/contexts";
import { useRecordCount } from "@/hooks/useRecords";
import { IconButton } from "../ui/IconButton";
import { PromptRow } from "../ui/PromptRow";

const OFFER_DAY_COUNT = 3;

/** Offers Import in an account's first days, until the user answers. */
export function ImportOffer() {
  const { profile, today } = useDiary();
  const updateProfile = useUpdateProfile();
  const { data: importCount } = useRecordCount("import");
  const accountAgeDays = countDaysBetween(
    getDateInZone(profile.createdAt, profile.timezone),
    today,
  );
  if (profile.hasAnsweredImportOffer || accountAgeDays >= OFFER_DAY_COUNT || importCount !== 0)
    return null;

  const dismissOffer = () => updateProfile({ hasAnsweredImportOffer: true });
  function acceptOffer() {
    router.navigate("/import");
    return dismissOffer();
  }

  return (
    <PromptRow
      icon="tray-arrow-down"
      message="Switching from another tracker?"
      actionTitle="Import"
      onPress={acceptOffer}
    >
      <IconButton icon="close" label="Don’t import" onPress={dismissOffer} />
    </PromptRow>
  );
}
