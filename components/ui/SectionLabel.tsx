import { AppText } from "./AppText";

type SectionLabelProps = { children: string; className?: string };

export function SectionLabel({ children, className = "" }: SectionLabelProps) {
  return (
    <AppText
      role="heading"
      variant="small"
      color="subtle"
      className={`uppercase tracking-[0.5px] ${className}`}
    >
      {children}
    </AppText>
  );
}
