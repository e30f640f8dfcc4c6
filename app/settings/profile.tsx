import { useState } from "react";
import { BodyFields } from "@/components/profile/BodyFields";
import { Button } from "@/components/ui/Button";
import { FormScreen } from "@/components/ui/FormScreen";
import { ListRow } from "@/components/ui/ListRow";
import { RowGroup } from "@/components/ui/RowGroup";
import { createProfileFormSchema, getProfileFormValues } from "@/domain/forms/bodyForm";
import { formatTimeZone } from "@/domain/timeZone";
import { useUpdateProfile } from "@/hooks/account/useUpdateProfile";
import { useDiary, useUnits } from "@/hooks/contexts";
import { useTimeZoneSwitch } from "@/hooks/diary/useTimeZoneSwitch";
import { useDiscardGuard } from "@/hooks/useDiscardGuard";
import { isFieldEdited, pickEditedFields, useEditForm } from "@/hooks/useEditForm";
import { useSubmit } from "@/hooks/useSubmit";

function TimeZoneRow() {
  const { timezone } = useDiary().profile;
  const offer = useTimeZoneSwitch();
  const detail = [formatTimeZone(timezone), offer?.effectText].filter(Boolean).join(". ");
  return (
    <ListRow icon="earth" title="Time zone" detail={detail}>
      {offer && (
        <Button
          isCompact
          variant="plain"
          title={`Use ${formatTimeZone(offer.deviceZone)}`}
          onPress={offer.switchZone}
        />
      )}
    </ListRow>
  );
}

export default function ProfileScreen() {
  const { profile, today } = useDiary();
  const storedUnit = useUnits().bodyUnit;
  const [bodyUnit, setBodyUnit] = useState(storedUnit);
  const form = useEditForm(
    createProfileFormSchema(bodyUnit, today),
    getProfileFormValues(profile, bodyUnit),
  );
  // A typed number keeps its unit when another device changes the setting.
  const hasTypedMeasure = isFieldEdited(form, "height") || isFieldEdited(form, "targetWeight");
  if (bodyUnit !== storedUnit && !hasTypedMeasure) setBodyUnit(storedUnit);

  const leaveAfterSave = useDiscardGuard(form.formState.isDirty);
  const updateProfile = useUpdateProfile();

  const submitProfile = useSubmit(form, async ({ sex, birthYear, height, targetWeight }) => {
    const isSaved = await updateProfile({
      ...pickEditedFields(form, { sex, birthYear }),
      ...(isFieldEdited(form, "height") && { heightCm: height }),
      ...(isFieldEdited(form, "targetWeight") && {
        targetWeightKg: targetWeight,
        targetSetOn: today,
      }),
    });
    if (isSaved) leaveAfterSave();
  });

  return (
    <FormScreen
      title="Profile"
      exit="back"
      footer={<Button title="Save" onPress={submitProfile} />}
    >
      <BodyFields control={form.control} bodyUnit={bodyUnit} onSubmit={submitProfile} />
      <RowGroup footnote="Your days end at midnight in this time zone.">
        <TimeZoneRow />
      </RowGroup>
    </FormScreen>
  );
}
