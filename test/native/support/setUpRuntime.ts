// NativeWind skips this registration of React Native's components when NODE_ENV is "test".
import "react-native-css-interop/dist/runtime/components";
import { format } from "node:util";
import { resetPhone } from "./phone";

/** Node and browsers have these. Hermes does not, so the app must polyfill or avoid them. */
const MISSING_INTL_APIS = [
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

/** Every request fails as it does when the server is unreachable. */
class FailingRequest {
  onloadend = null;
  onerror?: (event: object) => void;
  open() {}
  setRequestHeader() {}
  abort() {}
  send() {
    void Promise.resolve().then(() => this.onerror?.({}));
  }
}
Object.assign(globalThis, { XMLHttpRequest: FailingRequest });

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
