import { z } from "zod";

/** Each hash is the SHA-256 of a random value, so a revocation identifies nobody. */
export const revocationSchema = z.discriminatedUnion("type", [
  z.object({ type: z.literal("signOut"), tokenHash: z.string() }),
  z.object({
    type: z.literal("passwordChange"),
    accountHash: z.string(),
    passwordVersion: z.int(),
  }),
  z.object({ type: z.literal("accountDeletion"), accountHash: z.string() }),
]);

export type Revocation = z.infer<typeof revocationSchema>;

/** Records, outside the database, the access that a restore from backup must not bring back. */
export type RevocationLog = {
  /** Resolves once `revocations` are durable. */
  appendRevocations(revocations: Revocation[]): Promise<void>;
  listRevocations(): Promise<Revocation[]>;
};
