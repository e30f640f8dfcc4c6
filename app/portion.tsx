import { Redirect } from "expo-router";
import { PortionSheet } from "@/components/logging/PortionSheet";
import { usePortionRequest } from "@/hooks/navigation";

export default function PortionRoute() {
  const request = usePortionRequest();
  if (!request) return <Redirect href="/" />;
  const { input: draft, resolve } = request;
  return <PortionSheet key={draft.portion.food.id} draft={draft} onLogged={resolve} />;
}
