import { sql } from "drizzle-orm";
import type { Database } from "../database/connection";
import { getOnlyRow } from "../database/rows";
import { rateLimits } from "../database/schema";
import type { RateLimitStore } from "./rateLimitStore";

export function createPostgresRateLimitStore(database: Database): RateLimitStore {
  return {
    async addHits(window, hitCount) {
      const rows = await database
        .insert(rateLimits)
        .values({ ...window, hitCount })
        .onConflictDoUpdate({
          target: [rateLimits.subjectHash, rateLimits.rule, rateLimits.expiresAt],
          set: { hitCount: sql`${rateLimits.hitCount} + excluded.hit_count` },
        })
        .returning({ hitCount: rateLimits.hitCount });
      return getOnlyRow(rows).hitCount;
    },
  };
}
