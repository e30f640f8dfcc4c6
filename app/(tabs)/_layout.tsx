import { Tabs } from "expo-router/js-tabs";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Icon, type IconName } from "@/components/ui/Icon";
import { colors, fontFamilies, textSizes } from "@/constants/theme";
import { playLightHaptic } from "@/services/haptics";
import { selectToday } from "@/stores/selectedDateStore";

export const unstable_settings = { anchor: "(today)" };

const TAB_BAR_HEIGHT = 56;
const [LABEL_SIZE, LABEL_LINE_HEIGHT] = textSizes.tiny;

const TABS: { name: string; title: string; icon: IconName; onPress?(): void }[] = [
  { name: "(today)", title: "Today", icon: "circle-slice-6", onPress: selectToday },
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
      {TABS.map(({ name, title, icon, onPress }) => (
        <Tabs.Screen
          key={name}
          name={name}
          listeners={{ tabPress: onPress }}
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
