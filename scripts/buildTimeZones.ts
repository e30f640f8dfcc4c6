import { writeFileSync } from "node:fs";
import { tz } from "moment-timezone";
import { MS_PER_MINUTE } from "@/domain/calendarDate";
import type { ZoneRules } from "@/domain/timeZone";

const OUTPUT_PATH = "domain/timeZoneOffsets.json";
const START_MS = Date.parse("2000-01-01");
const END_MS = Date.parse("2060-01-01");

function readZoneRules(name: string): ZoneRules {
  const zone = tz.zone(name);
  if (!zone) throw new Error(`moment-timezone has no zone ${name}`);
  const transitionsMs = zone.untils.filter((untilMs) => untilMs > START_MS && untilMs < END_MS);
  return {
    transitions: transitionsMs.map((instantMs) => instantMs / MS_PER_MINUTE),
    // moment-timezone counts minutes west of UTC.
    offsets: [START_MS, ...transitionsMs].map((instantMs) => -zone.utcOffset(instantMs)),
  };
}

/** Writes the IANA database's offsets from `START_MS` to `END_MS`, with equal rules stored once. */
function writeOffsetTable(): void {
  const rules: string[] = [];
  const ruleIndexes: Record<string, number> = {};
  for (const name of tz.names()) {
    const rulesJson = JSON.stringify(readZoneRules(name));
    if (!rules.includes(rulesJson)) rules.push(rulesJson);
    ruleIndexes[name.toLowerCase()] = rules.indexOf(rulesJson);
  }
  const table = {
    version: tz.dataVersion,
    ruleIndexes,
    rules,
  };
  writeFileSync(OUTPUT_PATH, JSON.stringify(table));
}

writeOffsetTable();
