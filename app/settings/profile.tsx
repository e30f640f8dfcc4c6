import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";
import { BodyFields } from "@/components/profile/BodyFields";
import { TimeZoneRow } from "@/components/profile/TimeZoneRow";
import { Button } from "@/components/ui/Button";
import { FormScreen } from "@/components/ui/FormScreen";
import { RowGroup } from "@/components/ui/RowGroup";
import { createProfileFormSchema, getProfileFormValues } from "@/domain/forms/bodyForm";
import { useUpdateProfile } from "@/hooks/account/useUpdateProfile";
import { useDiary } from "@/hooks/contexts";
import { useDiscardGuard } from "@/hooks/useDiscardGuard";
import { useSubmit } from "@/hooks/useSubmit";

export default function ProfileScreen() {
  const { profile, today } = useDiary();
  const form = useForm({
    resolver: zodResolver(createProfileFormSchema(profile.units, today)),
    defaultValues: getProfileFormValues(profile),
  });
  const leaveAfterSave = useDiscardGuard(form.formState.isDirty);
  const updateProfile = useUpdateProfile();

  const submitProfile = useSubmit(form, async ({ sex, birthYear, height, targetWeight }) => {
    // An untouched field shows a rounded conversion, which must not replace the stored value.
    const heightCm = form.getFieldState("height").isDirty ? height : profile.heightCm;
    const targetWeightKg = form.getFieldState("targetWeight").isDirty
      ? targetWeight
      : profile.targetWeightKg;
    if (await updateProfile({ sex, birthYear, heightCm, targetWeightKg })) leaveAfterSave();
  });

  return (
    <FormScreen
      title="Profile"
      exit="back"
      footer={<Button title="Save" onPress={submitProfile} />}
    >
      <BodyFields control={form.control} units={profile.units} onSubmit={submitProfile} />
      <RowGroup footnote="Your days end at midnight in this time zone.">
        <TimeZoneRow />
      </RowGroup>
    </FormScreen>
  );
}
