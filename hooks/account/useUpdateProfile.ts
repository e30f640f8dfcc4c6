import { PROFILE_ID } from "@/domain/ids";
import type { Profile } from "@/domain/profile";
import { useSaveChanges } from "../useSaveChanges";

/** Returns a function that saves the given profile fields and resolves to whether it did. */
export function useUpdateProfile() {
  const saveChanges = useSaveChanges();
  return (fields: Partial<Profile>) => saveChanges([{ kind: "profile", id: PROFILE_ID, fields }]);
}
