import type { SqlDriver } from "@/db/sqlDriver";
import type { FoodCatalog } from "@/domain/search/foodFinder";
import type { Connectivity } from "./connectivity/connectivity";
import type { FilePicker } from "./files/filePicker";
import type { FileSharer } from "./files/fileSharer";
import type { ProductClient } from "./products/productClient";
import type { Billing } from "./billing/billing";
import type { Notifier } from "./notifier/notifier";
import type { WidgetDisplay } from "./widgets/widgetDisplay";
import type { PlatformSignIn } from "./platformSignIn/platformSignIn";
import type { SessionStorage } from "./session/sessionStorage";

/** Everything outside the app. The entry point chooses the implementations. */
export type Services = {
  /** The API's origin, without a trailing slash. */
  apiUrl: string;
  openSqlDriver(): Promise<SqlDriver>;
  foodCatalog: FoodCatalog;
  sessionStorage: SessionStorage;
  connectivity: Connectivity;
  products: ProductClient;
  billing: Billing;
  notifier: Notifier;
  widgetDisplay: WidgetDisplay;
  /** `null` where the build has no platform sign-in. */
  platformSignIn: PlatformSignIn | null;
  filePicker: FilePicker;
  fileSharer: FileSharer;
  /** Opens the system's settings for this app, where a refused permission can be granted. */
  openSystemSettings(): Promise<void>;
};
