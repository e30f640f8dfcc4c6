import type { Profile } from "@/domain/profile";
import { createProfileChange } from "@/domain/sync/recordChanges";
import { useDiary } from "../contexts";
import { useSaveChanges } from "../useSaveChanges";

/** Returns a function that saves the given profile fields and resolves to whether it did. */
export function useUpdateProfile() {
  const { profile } = useDiary();
  const saveChanges = useSaveChanges();
  return (fields: Partial<Profile>) =>
    saveChanges([createProfileChange({ ...profile, ...fields })]);
}
