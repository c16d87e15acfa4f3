/** `killed` stops that write and every later one. `failed` stops that write alone. */
export const MISHAPS = ['killed', 'failed'] as const;

const FOLDER_WRITES = ['copyIn', 'writeText', 'appendBytes', 'remove'];

function arm(device, mishap: string, at: number) {
  let writes = 0;
  const originals = [];
  const targets = [
    [device.storage, ['setMany', 'removeMany']],
    [device.documents, FOLDER_WRITES],
    [device.cache, FOLDER_WRITES],
  ];
  for (const [target, methods] of targets) {
    for (const method of methods) {
      const write = target[method].bind(target);
      originals.push(() => delete target[method]);
      target[method] = async (...args) => {
        const index = writes++;
        if (index < at || (index > at && mishap === 'failed')) {
          return write(...args);
        }
        if (index === at && target !== device.storage && method !== 'remove') {
          // Unlike the storage, a file is left half written.
          await write(...args);
          const uri = target.uriOf(args[method === 'copyIn' ? 1 : 0]);
          const bytes = device.disk.get(uri);
          device.disk.set(uri, bytes.slice(0, bytes.length / 2));
        }
        throw new Error('EIO: i/o error');
      };
    }
  }
  return () => {
    originals.forEach(restore => restore());
    return writes > at;
  };
}

/**
 * Runs `work` once for each write that it makes to the storage or to a file, with the mishap at that
 * write, and at last with none. `check` is told whether the work resolved. Gives the number of writes.
 */
export async function atEveryWrite(mishap: (typeof MISHAPS)[number], { prepare, work, check }) {
  for (let at = 0; ; at++) {
    const scene = await prepare();
    const disarm = arm(scene.device, mishap, at);
    const [{ status }] = await Promise.allSettled([work(scene)]);
    const hasStruck = disarm();
    await check(scene, status === 'fulfilled');
    if (!hasStruck) {
      return at;
    }
  }
}
