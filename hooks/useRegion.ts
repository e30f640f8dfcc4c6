import { useLocales } from "expo-localization";
import { REGIONS, resolveRegion, type Region } from "@/domain/search/region";
import { useDiary } from "./contexts";

export function useDeviceRegion(): Region {
  return resolveRegion(useLocales()[0]?.regionCode);
}

/** The food region chosen in Settings, or else the phone's. */
export function useRegion(): Region {
  const { foodRegion } = useDiary().profile;
  const deviceRegion = useDeviceRegion();
  return REGIONS.find((region) => region === foodRegion) ?? deviceRegion;
}
