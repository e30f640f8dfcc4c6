import type { Notifier } from "./notifier";

export function createDeviceNotifier(): Notifier {
  return {};
}
