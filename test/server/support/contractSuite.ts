import { beforeAll, describe } from "vitest";
import type { Dependencies } from "@/server/dependencies";
import { startTestApi, STORE_KINDS, type TestApi } from "./testApi";

/** Defines the same tests once per store. `api` is filled in before the first test runs. */
export function describeOnBothStores(
  title: string,
  defineTests: (api: TestApi) => void,
  overrides?: Partial<Dependencies>,
): void {
  describe.each(STORE_KINDS)(`${title} (%s)`, (storeKind) => {
    const api = {} as TestApi;
    beforeAll(async () => Object.assign(api, await startTestApi(storeKind, overrides)).close);
    defineTests(api);
  });
}
