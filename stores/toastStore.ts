import { AccessibilityInfo } from "react-native";
import { create } from "zustand";

const TOAST_DURATION_MS = 5000;

export type Toast = {
  id: number;
  message: string;
  tone: "success" | "deletion" | "error";
  onUndo?(): unknown;
  /** `onUndo` changes the open meal draft, so the toast must not outlive that draft. */
  isForMealDraft?: boolean;
};

export const useToastStore = create<{ toasts: Toast[] }>(() => ({ toasts: [] }));

let nextToastId = 1;

/** A toast replaces earlier ones, except those with an Undo: each of those lasts its full time. */
export function showToast(toast: Omit<Toast, "id">): void {
  const id = nextToastId++;
  useToastStore.setState(({ toasts }) => ({
    toasts: [...toasts.filter(({ onUndo }) => onUndo), { ...toast, id }],
  }));
  AccessibilityInfo.announceForAccessibility(toast.message);
  setTimeout(() => dismissToast(id), TOAST_DURATION_MS);
}

export function dismissToast(id: number): void {
  useToastStore.setState(({ toasts }) => ({ toasts: toasts.filter((toast) => toast.id !== id) }));
}

export function dismissMealDraftToasts(): void {
  useToastStore.setState(({ toasts }) => ({
    toasts: toasts.filter((toast) => !toast.isForMealDraft),
  }));
}

export function dismissAllToasts(): void {
  useToastStore.setState({ toasts: [] });
}
