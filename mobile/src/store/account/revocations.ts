import { withoutSignature } from '@hanken/contract';
import { noop } from 'es-toolkit';
import { z } from 'zod';
import type { Backend } from '../../api/backend';
import type { Records } from '../../storage/records';
import { createSerial } from '../../storage/serial';
import type { Background } from './background';

export const REVOCATIONS_KEY = 'revocations';

const storedSchema = z.object({ data: z.array(z.string()) }).catch({ data: [] });

/**
 * Gives the way to revoke a token, which goes on trying across restarts. It keeps the token without
 * its signature: that names the session to the server, and opens nothing.
 */
export function createRevoker(
  records: Records,
  backend: Backend,
  background: Background,
): (token: string) => Promise<void> {
  // On a full phone, memory is the only place for them.
  const pending = new Set<string>();
  const inOrder = createSerial();

  async function read(): Promise<void> {
    const [stored] = await records.read([REVOCATIONS_KEY]);
    storedSchema.parse(stored).data.forEach(token => pending.add(token));
  }

  const write = (): Promise<void> =>
    records.write({ [REVOCATIONS_KEY]: pending.size > 0 ? [...pending] : null });

  const send = background.add(async () => {
    await inOrder(read);
    for (const unsignedToken of pending) {
      await backend.signOut(unsignedToken);
      await inOrder(() => {
        pending.delete(unsignedToken);
        return write();
      });
    }
  });

  return async token => {
    pending.add(withoutSignature(token));
    await inOrder(() => read().then(write)).catch(noop);
    send();
  };
}
