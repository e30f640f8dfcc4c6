/** How each kind of record is named and pictured on screen. */
export const RECORD_KIND_LABELS = {
  food: {
    noun: "food",
    listTitle: "Custom foods",
    editorTitle: "Custom food",
    icon: "food-drumstick-outline",
    emptyMessage: "Enter a label once, then log that food in one tap.",
  },
  savedMeal: {
    noun: "meal",
    listTitle: "Saved meals",
    editorTitle: "Saved meal",
    icon: "bowl-mix-outline",
    emptyMessage: "Save foods you eat together, then log them all in one tap.",
  },
} as const;
