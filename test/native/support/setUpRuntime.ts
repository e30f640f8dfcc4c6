// NativeWind skips this registration of React Native's components when NODE_ENV is "test".
import "react-native-css-interop/dist/runtime/components";
import { format } from "node:util";
import { phone, resetPhone } from "./phone";

/** Node and browsers have these. Hermes does not, so the app must avoid them. */
const MISSING_INTL_APIS = [
  // Hermes has this one, but rejects valid time zones.
  "DateTimeFormat",
  "DisplayNames",
  "ListFormat",
  "Locale",
  "PluralRules",
  "RelativeTimeFormat",
  "Segmenter",
  "supportedValuesOf",
];

for (const name of MISSING_INTL_APIS) Reflect.deleteProperty(Intl, name);
Reflect.deleteProperty(globalThis, "crypto");
Reflect.deleteProperty(Array.prototype, "toSorted");

/** Answers from `phone.apiRoutes`, with the members of XMLHttpRequest that axios uses. */
class StubRequest {
  path = "";
  status = 200;
  responseText = "";
  onloadend: (() => void) | null = null;
  onerror?: (event: object) => void;
  open(_method: string, url: string) {
    this.path = new URL(url).pathname.replace("/v1", "");
  }
  setRequestHeader() {}
  abort() {}
  async send(body: string | null) {
    await Promise.resolve();
    const handleRequest = phone.apiRoutes[this.path];
    if (!phone.isConnected || !handleRequest) return this.onerror?.({});
    this.responseText = JSON.stringify(handleRequest(JSON.parse(body ?? "null") as never));
    this.onloadend?.();
  }
}
Object.assign(globalThis, { XMLHttpRequest: StubRequest });

/** The bottom sheet looks for a native view, and the test renderer creates none. */
const EXPECTED_WARNING = "Couldn't find the scrollable node handle id!";

let consoleMessages: string[];

beforeEach(() => {
  resetPhone();
  consoleMessages = [];
  for (const level of ["warn", "error"] as const) {
    jest
      .spyOn(console, level)
      .mockImplementation((...args) => consoleMessages.push(format(...args)));
  }
});

afterEach(() => {
  expect(consoleMessages.filter((message) => message !== EXPECTED_WARNING)).toEqual([]);
});
