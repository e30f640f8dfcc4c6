import { Linking, View } from "react-native";
import { useServices } from "@/hooks/contexts";
import { AppText } from "../ui/AppText";
import { Touchable } from "../ui/Touchable";

const LEGAL_PAGES = [
  { title: "Privacy policy", path: "/privacy" },
  { title: "Terms of use", path: "/terms" },
];

export function LegalLinks() {
  const { apiUrl } = useServices();
  return (
    <View className="flex-row flex-wrap justify-center gap-x-6">
      {LEGAL_PAGES.map(({ title, path }) => (
        <Touchable
          key={path}
          role="link"
          onPress={() => Linking.openURL(apiUrl + path)}
          className="min-h-touch justify-center"
        >
          <AppText variant="small" color="subtle" className="underline">
            {title}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}
