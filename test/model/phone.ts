import { BackendError } from '../../mobile/src/api/backendError';
import { createMemoryBackend } from '../doubles/memoryBackend';
import { proBilling } from '../doubles/testBilling';
import { createTestDevice } from '../doubles/testDevice';
import { TEST_CONFIG } from '../support/app';

const FOLDER = {
  reads: ['sizeOf', 'list', 'readText', 'readBytes'],
  writes: ['copyIn', 'writeText', 'appendBytes', 'remove'],
};
const CALLS = {
  storage: { reads: ['getMany', 'getAllKeys'], writes: ['setMany', 'removeMany'] },
  keychain: { reads: ['read'], writes: ['write', 'clear'] },
  documents: FOLDER,
  cache: FOLDER,
};

const never = () => new Promise(() => undefined);

/**
 * What outlives the app. Each call to it takes a random while, and is where a mishap can strike. No
 * call of a killed app ever returns, so none of its handlers get to tidy up.
 */
export class Phone {
  zone = 'Asia/Tokyo';
  device = createTestDevice({ locale: { languages: () => ['en'], timeZone: () => this.zone } });
  backend = createMemoryBackend(this.device.disk);
  billing = proBilling();
  process = { isKilled: false };
  /** `kind` is `kill`, `reads` or `writes`. It strikes `times` calls, once `after` have passed. */
  mishap = null;
  /** While the signal hangs: a way to end each request that waits for it. */
  hanging = null;

  constructor(
    readonly dice,
    readonly afterWrite,
  ) {}

  /** What to hand to the next launch. */
  environment() {
    if (this.process.isKilled) {
      this.process = { isKilled: false };
    }
    const { process } = this;
    const device = { ...this.device };
    for (const [name, calls] of Object.entries(CALLS)) {
      device[name] = Object.create(this.device[name]);
      for (const [kind, methods] of Object.entries(calls)) {
        for (const method of methods) {
          device[name][method] = (...args) =>
            this.call(process, kind, this.device[name], method, args);
        }
      }
    }
    const backend = { ...this.backend };
    for (const name of ['upload', 'withdraw']) {
      backend[name] = (...args) => this.request(process, () => this.backend[name](...args));
    }
    return { device, backend, billing: this.billing, config: TEST_CONFIG };
  }

  /** Each request arrives, is lost, or arrives and has its answer lost, even after a kill. */
  regainSignal() {
    const requests = this.hanging ?? [];
    this.hanging = null;
    requests.forEach(end => end(this.dice().pick(['answered', 'lost', 'answerLost'])));
  }

  async pause() {
    for (let ticks = this.dice().pick([0, 1, 3, 10, 40]); ticks > 0; ticks--) {
      await null;
    }
  }

  private strikes(kind) {
    const { mishap } = this;
    return mishap?.kind === kind && mishap.after-- <= 0 && mishap.times-- > 0;
  }

  private async call(process, kind, target, method, args) {
    await this.pause();
    if (process.isKilled) {
      return never();
    }
    process.isKilled = this.strikes('kill');
    const fails = process.isKilled ? this.dice().chance(0.5) : this.strikes(kind);
    try {
      if (fails) {
        // Unlike a stored value, a file is left half written.
        if (method === 'copyIn' && !target.disk.has(target.uriOf(args[1]))) {
          target.disk.set(target.uriOf(args[1]), target.disk.get(args[0]).slice(0, 3));
        }
        throw new Error('EIO: i/o error');
      }
      return await target[method](...args);
    } finally {
      if (method === 'setMany') {
        this.afterWrite();
      }
      await this.pause();
      await (process.isKilled && never());
    }
  }

  private async request(process, deliver) {
    await (process.isKilled && never());
    const fate = this.hanging ? await new Promise(end => this.hanging.push(end)) : 'answered';
    try {
      const answer = fate === 'lost' ? null : await deliver();
      if (fate !== 'answered') {
        throw new BackendError();
      }
      return answer;
    } finally {
      await (process.isKilled && never());
    }
  }
}
