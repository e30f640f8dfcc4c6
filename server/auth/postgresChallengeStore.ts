import { eq, sql } from "drizzle-orm";
import type { Database } from "../database/connection";
import { challenges } from "../database/schema";
import type { ChallengeStore } from "./challengeStore";

export function createPostgresChallengeStore(database: Database): ChallengeStore {
  return {
    async createChallenge(challenge) {
      await database.insert(challenges).values(challenge);
    },

    async listChallenges(email) {
      return database.select().from(challenges).where(eq(challenges.email, email));
    },

    async countAttempt(challengeId) {
      const [challenge] = await database
        .update(challenges)
        .set({ attemptCount: sql`${challenges.attemptCount} + 1` })
        .where(eq(challenges.id, challengeId))
        .returning();
      return challenge;
    },

    async deleteChallenge(challengeId) {
      const { rowCount } = await database.delete(challenges).where(eq(challenges.id, challengeId));
      return rowCount === 1;
    },
  };
}
