import type { BuildSettings } from "../buildSettings";
import type { ProductClient } from "./productClient";

export function createProductionProductClient(_settings: BuildSettings): ProductClient {
  return {};
}
