export { PausingStack as default } from "@/components/shell/PlainStack";
