import { z } from 'zod';
import type { SessionCredentials } from '../api/providerSession';
import { createSerialExecutor } from '../platform/createSerialExecutor';
import type { SecureStore } from '../platform/deviceServices';
import { parseRecord } from '../storage/recordStore';

export interface StoredSession extends SessionCredentials {
  obtainedAt: number;
}

/** Operations run in call order, so a queued write cannot restore a cleared session. */
export interface SessionKeychain {
  /** Resolves to `null` if there is no valid session. Rejects if the keychain is unavailable. */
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
      const readSecret = (): Promise<string | null> => secureStore.readSecret();
      // Android's keystore can fail one operation while it is busy.
      const secret = await runSerially(() => readSecret().catch(readSecret));
      return secret === null ? null : (parseRecord(secret, storedSessionSchema) ?? null);
    },
    writeSession: session => runSerially(() => secureStore.writeSecret(JSON.stringify(session))),
    clearSession: () => runSerially(() => secureStore.clearSecret()),
  };
}
