import { Fragment } from "react";
import { View } from "react-native";
import type { Portion } from "@/domain/portion";
import { Divider } from "../ui/Divider";
import { SectionLabel } from "../ui/SectionLabel";
import { FoodRow, type FoodRowActions } from "../logging/FoodRow";

type FoodSectionProps = { title: string; portions: Portion[]; actions: FoodRowActions };

export function FoodSection({ title, portions, actions }: FoodSectionProps) {
  if (portions.length === 0) return null;
  return (
    <View>
      <SectionLabel className="pt-2">{title}</SectionLabel>
      {/* Rows hold no state, and index keys let each keystroke update them instead of remounting. */}
      {portions.map((portion, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider />}
          <FoodRow portion={portion} {...actions} />
        </Fragment>
      ))}
    </View>
  );
}
