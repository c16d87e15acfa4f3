import { createDice } from '../../dev/samples/dice';
import { Refusal } from '../../mobile/src/domain/refusal';
import { SECOND } from '../../mobile/src/domain/time';
import { StorageError } from '../../mobile/src/storage/storageError';
import { createApp } from '../../mobile/src/store/stores';
import { PARKS } from './catalog';
import { FILE_DEEDS } from './deeds/files';
import { PLACE_DEEDS } from './deeds/places';
import { SHARING_DEEDS } from './deeds/sharing';
import { SURROUNDINGS } from './deeds/surroundings';
import { TIMELINE_DEEDS } from './deeds/timeline';
import { VISIT_DEEDS } from './deeds/visits';
import { all, factsOn, stored, storedVisits, withMerges } from './facts';
import {
  expectBadgesKept,
  expectEqual,
  expectNoStrayFiles,
  expectRecordsOnTheirDays,
  expectShown,
  expectWishesMet,
} from './invariants';
import { judge } from './judge';
import { Phone } from './phone';

/**
 * Each plans a deed from a scene, or gives nothing when it has nothing to work on. A deed has:
 * - `run`, which does it in the app;
 * - `effect`, which does it to the facts. It gets those found afterwards only to look up new ids;
 * - `leaves`, some fields of a visit once the deed is acknowledged;
 * - `inSteps`, if it may stop halfway;
 * - `isModal`, if the screens allow nothing else meanwhile.
 */
export const DEEDS = {
  ...VISIT_DEEDS,
  ...TIMELINE_DEEDS,
  ...PLACE_DEEDS,
  ...FILE_DEEDS,
  ...SHARING_DEEDS,
  ...SURROUNDINGS,
};

/** The Import screen offers one at a time. */
const JOBS = new Set(['importList', 'undoImport']);

/** One phone, the app that runs on it, and the facts that the app has acknowledged. */
export class World {
  dice = createDice(0);
  facts = {};
  badges = [];
  /** What the user has in mind, or keeps outside the phone. */
  memory = { undo: null, backup: null, imports: {}, wishes: [] };
  serial = 0;
  mostActive = 0;
  app = null;
  phone = new Phone(
    () => this.dice,
    () => {
      const active = storedVisits(this.phone.device).filter(({ status }) => status === 'active');
      this.mostActive = Math.max(this.mostActive, active.length);
    },
  );

  /** `tally` hears what became of each deed. */
  constructor(readonly tally) {}

  /** As `Launch` does it. */
  async launch() {
    this.close();
    const { device, backend } = this.phone;
    const { stores, open, start } = createApp(this.phone.environment(), () => this.close());
    this.stops = [() => stores.records.close()];
    await open();
    this.stops.push(start());
    this.app = { ...stores, device, backend };
  }

  close() {
    this.stops?.splice(0).forEach(stop => stop());
    this.app = null;
  }

  relaunch() {
    this.phone.process.isKilled = true;
    // Whatever stops a launch, it offers to try again.
    return this.launch().catch(error => Promise.reject(new StorageError('read', error)));
  }

  /** Starts the deeds without waiting for one another, lets the mishap strike, and checks it all. */
  async step({ names, mishap, seed }) {
    const { phone, memory } = this;
    this.dice = createDice(seed);
    const deeds = await this.plan(names);
    memory.undo = null;
    phone.mishap = mishap && { ...mishap };
    const done = Promise.all(deeds.map(deed => this.perform(deed)));
    await this.passTime(done, deeds[0]?.seconds);
    const hasStruck = phone.mishap?.after < 0;
    phone.mishap = null;
    if (phone.process.isKilled || !this.app || deeds.length > 1) {
      memory.undo = null;
    }
    if (phone.process.isKilled || !this.app) {
      await this.passTime(this.launch());
    }
    for (const { name, refusal, isAcknowledged } of deeds) {
      // A refusal has a message for the user. Anything else is a bug, as is a fault with no cause.
      if (refusal && !(refusal instanceof StorageError ? hasStruck : refusal instanceof Refusal)) {
        throw refusal;
      }
      this.tally(name, isAcknowledged ? 'acknowledged' : refusal ? 'refused' : 'killed');
    }
    this.check(deeds);
  }

  /** After a calm launch with a good signal, nothing may be left half done. */
  async finish() {
    this.phone.regainSignal();
    this.phone.device.setOnline(true);
    for (const name of ['relaunch', 'wait']) {
      await this.step({ names: [name], mishap: null, seed: 0 });
    }
    const { device } = this.phone;
    expect(this.app.log.getState().isComplete).toBe(true);
    expectEqual(factsOn(device, storedVisits(device)), this.facts);
    expectNoStrayFiles(device, this.facts);
    expectWishesMet(this.app, this.facts, this.memory.wishes);
  }

  /** Until the work is done or the app is killed. Work that is neither has hung. */
  async passTime(work, seconds = 0) {
    let isDone = false;
    const outcome = Promise.allSettled([work]).then(() => (isDone = true));
    await jest.advanceTimersByTimeAsync(seconds * SECOND);
    for (let waits = 0; !isDone && !this.phone.process.isKilled; waits++) {
      expect(waits).toBeLessThan(100);
      await jest.advanceTimersByTimeAsync(1);
    }
    return isDone && outcome.then(() => work);
  }

  private async plan(names) {
    const deeds = [];
    for (const name of names) {
      const isBusy = deeds.some(deed => deed.isModal || (JOBS.has(deed.name) && JOBS.has(name)));
      const deed = !isBusy && (await this.passTime(DEEDS[name](this.scene())));
      if (deed && !(deed.isModal && deeds.length > 0)) {
        deeds.push({ ...deed, name });
      }
    }
    return deeds;
  }

  private scene() {
    const { app, dice, facts, memory, phone } = this;
    const among = list => (list.length > 0 ? dice.pick(list) : undefined);
    const ownAt = parkId => all(facts, 'own').filter(entry => entry.parkId === parkId);
    const visits = all(facts, 'visit');
    this.serial += 1;
    return {
      ...{ app, dice, facts, memory, phone, world: this, serial: this.serial },
      label: `label${this.serial}`,
      visit: dice.chance(0.6) ? visits.at(-1) : among(visits),
      parkId: (dice.chance(0.5) && among(ownAt(undefined))?.id) || dice.pick(PARKS).id,
      any: kind => among(all(facts, kind)),
      attractionAt: parkId =>
        among([
          ...ownAt(parkId).map(({ id }) => id),
          ...(parkId.startsWith('own:') ? [] : [`${parkId}.cyclone`, `${parkId}.dragon`]),
        ]),
    };
  }

  private async perform(deed) {
    const { process } = this.phone;
    await this.phone.pause();
    try {
      if (!process.isKilled) {
        await deed.run();
        deed.isAcknowledged = true;
      }
    } catch (error) {
      deed.refusal = error;
    }
  }

  private check(deeds) {
    const { device } = this.phone;
    const visits = storedVisits(device);
    const seen = factsOn(device, visits);
    expect(this.mostActive).toBeLessThanOrEqual(1);
    judge(this.facts, deeds, seen);
    this.facts = withMerges(seen);
    const [{ leaves, isAcknowledged, name } = {}] = deeds;
    if (leaves && isAcknowledged && deeds.length === 1) {
      expect(visits.find(({ id }) => id === leaves.id)).toMatchObject(leaves);
    }
    expectShown(this.app, visits);
    expectRecordsOnTheirDays(visits);
    const badges = stored(device, 'badges')?.earnedBadges ?? [];
    expectBadgesKept(name === 'erase' ? [] : this.badges, badges);
    this.badges = badges;
  }
}
