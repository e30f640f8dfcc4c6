export type JsonObject = Record<string, unknown>;

/** True for objects and arrays. */
export function isJsonContainer(value: unknown): value is JsonObject {
  return typeof value === "object" && value !== null;
}

/** Whether `part` is `whole` with none, some or all of its object members left out, at any depth. */
export function containsJson(whole: unknown, part: unknown): boolean {
  if (whole === part) return true;
  if (!isJsonContainer(whole) || !isJsonContainer(part)) return false;
  if (Array.isArray(whole) || Array.isArray(part)) {
    return (
      Array.isArray(whole) &&
      Array.isArray(part) &&
      whole.length === part.length &&
      part.every((item, index) => containsJson(whole[index], item))
    );
  }
  return Object.keys(part).every(
    (key) => part[key] === undefined || containsJson(whole[key], part[key]),
  );
}

/** Deep equality, in which a member that is `undefined` equals an absent one. */
export function isSameJson(left: unknown, right: unknown): boolean {
  return containsJson(left, right) && containsJson(right, left);
}
