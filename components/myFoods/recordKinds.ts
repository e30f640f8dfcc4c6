/** How each kind of record is named and pictured on screen. */
export const RECORD_KIND_LABELS = {
  food: {
    storedAs: "food",
    noun: "food",
    listTitle: "Custom foods",
    editorTitle: "Custom food",
    icon: "food-drumstick-outline",
    emptyMessage: "Enter a label once, then log that food in one tap.",
  },
  recipe: {
    storedAs: "savedMeal",
    noun: "recipe",
    listTitle: "Recipes",
    editorTitle: "Recipe",
    icon: "pot-steam-outline",
    emptyMessage: "Enter what goes in the pot, then log any amount of it as one entry.",
  },
  savedMeal: {
    storedAs: "savedMeal",
    noun: "meal",
    listTitle: "Saved meals",
    editorTitle: "Saved meal",
    icon: "bowl-mix-outline",
    emptyMessage: "Save foods you eat together, then log them all in one tap.",
  },
} as const;
