import { AppText } from "@/components/ui/AppText";
import { ListRow } from "@/components/ui/ListRow";
import { RowGroup } from "@/components/ui/RowGroup";
import { SwitchRow } from "@/components/ui/SwitchRow";
import { useProductSwitches } from "../standIns/fixtureProductClient";
import { PRODUCT_FIXTURES, UNKNOWN_BARCODE } from "../standIns/productFixtures";

const DELAYS_MS = [3000, 10_000];

const SAMPLE_BARCODES = {
  Found: PRODUCT_FIXTURES.skyr.code,
  "No protein": PRODUCT_FIXTURES.withoutProtein.code,
  Doubtful: PRODUCT_FIXTURES.doubtfulCalories.code,
  "Not found": UNKNOWN_BARCODE,
};

export function ProductControls() {
  const { delayMs, isFailing } = useProductSwitches();
  const productsUrl = process.env.EXPO_PUBLIC_PRODUCTS_URL;

  if (productsUrl) {
    return (
      <RowGroup title="Products">
        <ListRow title="Open Food Facts client" detail={productsUrl} />
      </RowGroup>
    );
  }
  return (
    <RowGroup title="Products" footnote="Type a code under Scan, or search products for “protein”.">
      {DELAYS_MS.map((optionMs) => (
        <SwitchRow
          key={optionMs}
          title={`Lookups take ${optionMs / 1000} s`}
          isOn={delayMs === optionMs}
          onChange={(isOn) => useProductSwitches.setState({ delayMs: isOn ? optionMs : 0 })}
        />
      ))}
      <SwitchRow
        title="Lookups fail"
        isOn={isFailing}
        onChange={(isOn) => useProductSwitches.setState({ isFailing: isOn })}
      />
      {Object.entries(SAMPLE_BARCODES).map(([title, barcode]) => (
        <ListRow key={barcode} title={title}>
          <AppText selectable isNumeric variant="small" color="subtle">
            {barcode}
          </AppText>
        </ListRow>
      ))}
    </RowGroup>
  );
}
