export type GlanceDisplay = object;
