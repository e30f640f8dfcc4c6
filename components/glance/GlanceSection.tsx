export function GlanceSection() {
  return null;
}
