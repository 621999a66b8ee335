import { z } from 'zod';
import type { SessionCredentials } from '../api/providerSession';
import { createSerialExecutor } from '../platform/createSerialExecutor';
import type { SecureStore } from '../platform/deviceServices';

export interface StoredSession extends SessionCredentials {
  obtainedAt: number;
}

/** Operations run in call order, so a queued write cannot restore a cleared session. */
export interface SessionKeychain {
  /** Returns `null` if there is no readable session. */
  readSession(): Promise<StoredSession | null>;
  writeSession(session: StoredSession): Promise<void>;
  clearSession(): Promise<void>;
}

const cookieSetSchema = z.record(z.string(), z.string());
const storedSessionSchema = z.object({
  accountEmailHash: z.string(),
  cookies: z.object({ app: cookieSetSchema, accounts: cookieSetSchema }),
  obtainedAt: z.number(),
  rotationAttemptedAt: z.number(),
});

export function createSessionKeychain(secureStore: SecureStore): SessionKeychain {
  const runSerially = createSerialExecutor();
  return {
    async readSession() {
      try {
        const secret = await runSerially(() => secureStore.readSecret());
        return secret === null ? null : storedSessionSchema.parse(JSON.parse(secret));
      } catch {
        // The system can invalidate the key that encrypts the secret. A new sign-in replaces it.
        return null;
      }
    },
    writeSession: session => runSerially(() => secureStore.writeSecret(JSON.stringify(session))),
    clearSession: () => runSerially(() => secureStore.clearSecret()),
  };
}
