import type { PlatformSignIn } from "@/services/platformSignIn/platformSignIn";

export function createLocalPlatformSignIn(): PlatformSignIn {
  return {};
}
