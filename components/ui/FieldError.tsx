import { useAnnouncement } from "@/hooks/useAnnouncement";
import { AppText } from "./AppText";

type FieldErrorProps = { message: string | undefined };

export function FieldError({ message }: FieldErrorProps) {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <AppText role="alert" variant="small" color="dangerText">
      {message}
    </AppText>
  );
}
