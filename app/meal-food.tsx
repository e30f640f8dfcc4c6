export default function MealFoodSheet() {
  return null;
}
