import type { Page } from "@playwright/test";

/** Makes the API unreachable while the app's own files still load. Returns the undo function. */
export async function blockRequests(page: Page, urlPattern = "**/v1/**") {
  await page.route(urlPattern, (route) => route.abort());
  return () => page.unroute(urlPattern);
}

/** Holds back the matching requests until the returned function is called. */
export async function holdRequests(page: Page, urlPattern: string | RegExp) {
  let releaseRequests = () => {};
  const release = new Promise<void>((resolve) => (releaseRequests = resolve));
  await page.route(urlPattern, (route) => release.then(() => route.continue()));
  return releaseRequests;
}

/** Matches every pull except an account's first page. */
export const LATER_PULL_PAGES = /\/sync\/pull\?cursor=\w+\.[1-9]/;

/** Makes the calories of each pushed entry invalid in transit. Returns the undo function. */
export async function corruptPushes(page: Page) {
  const urlPattern = "**/v1/sync/push";
  await page.route(urlPattern, (route, request) =>
    route.continue({ postData: request.postData()!.replace(/"kcal":\d+/g, '"kcal":-1') }),
  );
  return () => page.unroute(urlPattern);
}

/** Triggers a sync as a returning connection does. */
export async function reconnectDevice(page: Page): Promise<void> {
  await page.context().setOffline(true);
  await page.waitForFunction(() => !navigator.onLine);
  await page.context().setOffline(false);
}
