import { create } from "zustand";

export type Confirmation = {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
};

type ConfirmationRequest = Confirmation & { resolve(isConfirmed: boolean): void };

export const useDialogStore = create<{ request: ConfirmationRequest | null }>(() => ({
  request: null,
}));

/** Shows a dialog and resolves to whether the user confirmed. */
export function requestConfirmation(confirmation: Confirmation): Promise<boolean> {
  answerConfirmation(false);
  return new Promise((resolve) =>
    useDialogStore.setState({ request: { ...confirmation, resolve } }),
  );
}

export function answerConfirmation(isConfirmed: boolean): void {
  const { request } = useDialogStore.getState();
  useDialogStore.setState({ request: null });
  request?.resolve(isConfirmed);
}
