/** A map pin drawn as a progress ring, on a 100 × 100 grid. */
export const LOGO = {
  outlinePath: "M50 9 A32 32 0 0 1 74.5 61.6 L50 91 L25.5 61.6 A32 32 0 0 1 27.4 18.4",
  strokeWidth: 11,
  dot: { cx: 50, cy: 41, r: 10 },
} as const;
