export type PlatformSignIn = object;
