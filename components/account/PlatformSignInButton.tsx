export function PlatformSignInButton() {
  return null;
}
