export function GlanceControls() {
  return null;
}
