import { Children, type ReactElement } from "react";
import { View } from "react-native";

type DividerProps = { className?: string };

export function Divider({ className = "" }: DividerProps) {
  return <View className={`h-px bg-raised ${className}`} />;
}

type DividedRowsProps = { dividerClassName?: string; children: ReactElement[] };

/** Inserts a `Divider` between adjacent `children`. */
export function DividedRows({ dividerClassName, children }: DividedRowsProps) {
  return Children.map(children, (row, index) => (
    <>
      {index > 0 && <Divider className={dividerClassName} />}
      {row}
    </>
  ));
}
