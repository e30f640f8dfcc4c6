import { beforeAll, expect, it } from "vitest";
import { startTestApi, type TestApi } from "./support/testApi";

const operator = {
  name: "Whey & <Co>",
  postalAddress: "Zeil 1, Frankfurt",
  email: "help@example.test",
};

let api: TestApi;

beforeAll(async () => {
  api = await startTestApi("memory", { operator });
  return api.close;
});

it.each(["/privacy", "/terms", "/delete-account"])(
  "shows the operator's contact as text on %s",
  async (url) => {
    const response = await api.request("GET", url);
    expect(response.headers["content-type"]).toBe("text/html; charset=utf-8");
    expect(response.body).toContain("Whey &amp; &lt;Co&gt;, Zeil 1, Frankfurt");
    expect(response.body).toContain('href="mailto:help@example.test"');
  },
);
