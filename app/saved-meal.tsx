export default function SavedMealRoute() {
  return null;
}
