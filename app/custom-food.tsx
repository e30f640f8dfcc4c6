export default function CustomFoodRoute() {
  return null;
}
