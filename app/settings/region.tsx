import { View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Divider } from "@/components/ui/Divider";
import { FormScreen } from "@/components/ui/FormScreen";
import { Icon } from "@/components/ui/Icon";
import { RowGroup } from "@/components/ui/RowGroup";
import { Touchable } from "@/components/ui/Touchable";
import { REGION_LABELS, REGIONS, type Region } from "@/domain/search/region";
import { useUpdateProfile } from "@/hooks/account/useUpdateProfile";
import { useDiary } from "@/hooks/contexts";
import { useDeviceRegion } from "@/hooks/useRegion";

const REGION_DETAILS: Record<Region, string> = {
  US: "Ground beef and fries. A pint is 473 ml",
  GB: "Mince and chips. A pint is 568 ml",
  DE: "German foods first",
  EU: "European foods first",
};

export default function RegionScreen() {
  const { foodRegion } = useDiary().profile;
  const deviceRegion = useDeviceRegion();
  const updateProfile = useUpdateProfile();
  const options = [
    { region: undefined, title: "Same as this phone", detail: REGION_LABELS[deviceRegion] },
    ...REGIONS.map((region) => ({
      region,
      title: REGION_LABELS[region],
      detail: REGION_DETAILS[region],
    })),
  ];

  return (
    <FormScreen title="Food region" exit="back">
      <RowGroup footnote="Sets which foods search lists first, their names, and the size of a pint or a can. Every food can be found in every region.">
        <View role="radiogroup" aria-label="Food region">
          {options.map(({ region, title, detail }) => (
            <View key={title}>
              <Divider className="ml-4" />
              <Touchable
                role="radio"
                aria-checked={region === foodRegion}
                onPress={() => updateProfile({ foodRegion: region })}
                className="flex-row items-center gap-3 px-4 py-2.5"
              >
                <View className="flex-1">
                  <AppText>{title}</AppText>
                  <AppText variant="small" color="subtle">
                    {detail}
                  </AppText>
                </View>
                {region === foodRegion && <Icon name="check" color="brand" />}
              </Touchable>
            </View>
          ))}
        </View>
      </RowGroup>
    </FormScreen>
  );
}
