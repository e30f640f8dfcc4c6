import { Linking } from "react-native";
import { AppText } from "../ui/AppText";
import { Touchable } from "../ui/Touchable";

const SITE_URL = "https://world.openfoodfacts.org";

type ProductCreditProps = {
  /** Links to this product's page instead of the site's terms. */
  barcode?: string | null;
};

export function ProductCredit({ barcode }: ProductCreditProps) {
  const url = barcode ? `${SITE_URL}/product/${barcode}` : `${SITE_URL}/terms-of-use`;
  return (
    <Touchable
      role="link"
      onPress={() => Linking.openURL(url)}
      className="min-h-touch shrink justify-center"
    >
      <AppText variant="small" color="subtle">
        Data:{" "}
        <AppText variant="small" color="subtle" className="underline">
          Open Food Facts
        </AppText>{" "}
        (ODbL)
      </AppText>
    </Touchable>
  );
}
