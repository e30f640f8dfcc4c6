import { useIsOnline } from "@/hooks/useIsOnline";
import { describeLookupFailure } from "../products/describeLookupFailure";
import { StatusMessage } from "../products/StatusMessage";
import { Button } from "../ui/Button";

type LookupFailureProps = {
  error: Error;
  onRetry(): void;
  onQuickAdd?(): void;
  onEnterLabel(): void;
  onDismiss(): void;
};

export function LookupFailure(props: LookupFailureProps) {
  const { error, onRetry, onQuickAdd, onEnterLabel, onDismiss } = props;
  const isOnline = useIsOnline();
  return (
    <>
      <StatusMessage {...describeLookupFailure(error, isOnline)} />
      {isOnline && <Button title="Try again" onPress={onRetry} />}
      {onQuickAdd && (
        <Button
          variant={isOnline ? "tinted" : "primary"}
          icon="lightning-bolt"
          title="Use quick add"
          onPress={onQuickAdd}
        />
      )}
      <Button
        variant="tinted"
        icon="pencil-outline"
        title="Enter the label"
        onPress={onEnterLabel}
      />
      <Button
        variant="neutral"
        icon="barcode-scan"
        title="Try another barcode"
        onPress={onDismiss}
      />
    </>
  );
}
