export default function MyFoodsScreen() {
  return null;
}
