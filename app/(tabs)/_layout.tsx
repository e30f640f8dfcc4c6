import { Tabs } from "expo-router/js-tabs";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Icon, type IconName } from "@/components/ui/Icon";
import { colors, fontFamilies, textSizes } from "@/constants/theme";
import { playLightHaptic } from "@/services/haptics";

export const unstable_settings = { anchor: "(today)" };

const TAB_BAR_HEIGHT = 56;
const [LABEL_SIZE, LABEL_LINE_HEIGHT] = textSizes.tiny;

const TABS: { name: string; title: string; icon: IconName }[] = [
  { name: "(today)", title: "Today", icon: "circle-slice-6" },
  { name: "(progress)", title: "Progress", icon: "chart-line" },
  { name: "(reports)", title: "Reports", icon: "clipboard-text-outline" },
  { name: "(foods)", title: "My foods", icon: "food-drumstick-outline" },
];

export default function TabsLayout() {
  const insets = useSafeAreaInsets();
  return (
    <Tabs
      screenListeners={{ tabPress: playLightHaptic }}
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.brand,
        tabBarInactiveTintColor: colors.subtle,
        tabBarLabelPosition: "below-icon",
        tabBarLabelStyle: {
          fontFamily: fontFamilies.regular,
          fontSize: LABEL_SIZE,
          lineHeight: LABEL_LINE_HEIGHT,
        },
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
      }}
    >
      {TABS.map(({ name, title, icon }) => (
        <Tabs.Screen
          key={name}
          name={name}
          options={{
            title,
            tabBarIcon: ({ focused }) => (
              <Icon name={icon} size={24} color={focused ? "brand" : "subtle"} />
            ),
          }}
        />
      ))}
    </Tabs>
  );
}
