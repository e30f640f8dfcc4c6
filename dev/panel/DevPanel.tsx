import { ScrollView } from "react-native";
import { BillingControls } from "./BillingControls";
import { WidgetControls } from "./WidgetControls";
import { ProductControls } from "./ProductControls";
import { ServerControls } from "./ServerControls";
import { TestLoginControls } from "./TestLoginControls";

export function DevPanel() {
  return (
    <ScrollView
      role="complementary"
      aria-label="Developer panel"
      className="max-w-80"
      contentContainerClassName="gap-3 p-4"
    >
      <TestLoginControls />
      <ServerControls />
      <ProductControls />
      <BillingControls />
      <WidgetControls />
    </ScrollView>
  );
}
