/** The one source of the look. Tailwind's config, the app config and the widgets read it. */
export const colors = {
  screen: "#0c0a09",
  card: "#1c1917",
  raised: "#292524",
  /** Toasts, handles, switch tracks and chosen segments, which sit on raised parts. */
  floating: "#44403c",
  scrim: "#000000",
  foreground: "#fafaf9",
  subtle: "#a8a29e",
  /** 3.65:1 on a card: never for text. */
  decoration: "#78716c",
  brand: "#f59e0b",
  positive: "#22c55e",
  danger: "#ef4444",
  /** `danger` is below 4.5:1 on raised and tinted parts. */
  dangerText: "#f87171",
  calories: "#e7e5e4",
  carbs: "#38bdf8",
  fat: "#a78bfa",
  // The icons of food categories.
  foodMeat: "#fb923c",
  foodFish: "#5eead4",
  foodEgg: "#fde047",
  foodDairy: "#7dd3fc",
  foodGrain: "#d6b27c",
  foodPlant: "#4ade80",
  foodSweet: "#f9a8d4",
} as const;

export type ColorName = keyof typeof colors;

export const fontFamilies = {
  regular: "Inter_400Regular",
  semibold: "Inter_600SemiBold",
  bold: "Inter_700Bold",
} as const;

/** Font size and line height, in points. */
export const textSizes = {
  tiny: [11, 14],
  small: [13, 18],
  normal: [15, 20],
  "card-title": [16, 22],
  "bar-title": [17, 22],
  heading: [20, 26],
  figure: [30, 36],
  "screen-title": [32, 40],
  hero: [42, 48],
} as const;

export const cornerRadii = { control: 12, card: 16, sheet: 24 } as const;

export const MIN_TOUCH_SIZE = 44;
