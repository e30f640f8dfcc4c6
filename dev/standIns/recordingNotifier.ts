import type { Notifier } from "@/services/notifier/notifier";

export function createRecordingNotifier(): Notifier {
  return {};
}
