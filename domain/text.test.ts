import { expect, test } from "vitest";
import { MAX_NAME_LENGTH, nameSchema } from "./text";

test("a name loses its stray white space", () => {
  expect(nameSchema.parse("  Crème\tbrûlée \n 💪 ")).toBe("Crème brûlée 💪");
});

test.each([
  ["blank", "  "],
  ["too long", "a".repeat(MAX_NAME_LENGTH + 1)],
  ["holding NUL", "a\0b"],
  ["holding an unpaired surrogate", "a\ud83d"],
])("a name that is %s is refused", (_description, name) => {
  expect(nameSchema.safeParse(name).success).toBe(false);
});
