export { PausingStack as default } from "@/components/shell/PlainStack";

export const unstable_settings = { anchor: "progress" };
