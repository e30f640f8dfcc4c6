export default function WeighInRoute() {
  return null;
}
