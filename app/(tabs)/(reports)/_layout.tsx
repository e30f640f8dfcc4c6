export { PausingStack as default } from "@/components/shell/stacks";
