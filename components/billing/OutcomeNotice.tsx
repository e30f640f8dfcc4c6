import type { ComponentProps } from "react";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import type { PurchaseOutcome } from "@/services/billing/purchaseFlow";
import { Notice } from "../ui/Notice";

const NOTICES: Record<PurchaseOutcome, ComponentProps<typeof Notice> | null> = {
  active: null,
  cancelled: { message: "Purchase cancelled. You haven’t been charged." },
  failed: { tone: "error", message: "The purchase didn’t go through. Your plan hasn’t changed." },
  pending: {
    icon: "clock-outline",
    message: "Your purchase is pending. Pro unlocks as soon as it’s approved or paid.",
  },
  awaitingApproval: {
    icon: "clock-outline",
    message:
      "Your purchase is pending. Pro unlocks as soon as it’s approved. If it isn’t, you can buy again after 24 hours.",
  },
  unconfirmed: {
    icon: "cloud-sync-outline",
    message: "Your purchase is safe, but we can’t confirm it yet. We’ll keep trying.",
  },
  otherAccount: {
    tone: "error",
    message: "Your purchase belongs to another Wheypoint account. Sign in to that one to use it.",
  },
  refused: {
    tone: "error",
    message: "The store didn’t recognise this purchase. If you were charged, restore it later.",
  },
  restoreCancelled: { message: "Restore cancelled. Your plan hasn’t changed." },
  restoreFailed: { tone: "error", message: "Can’t reach the store. Try again in a moment." },
  nothingToRestore: { message: "This store account has no active purchase to restore." },
};

type OutcomeNoticeProps = { outcome: PurchaseOutcome };

export function OutcomeNotice({ outcome }: OutcomeNoticeProps) {
  const notice = NOTICES[outcome];
  // `Notice` announces errors itself.
  useAnnouncement(notice?.tone === "error" ? undefined : notice?.message);
  return notice && <Notice {...notice} />;
}
