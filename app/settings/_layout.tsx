export { PlainStack as default } from "@/components/shell/PlainStack";

export const unstable_settings = { anchor: "index" };
