export default function MealAmountSheet() {
  return null;
}
