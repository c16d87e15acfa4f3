import { HOUR } from '../../../mobile/src/domain/time';

const ZONES = ['Asia/Tokyo', 'America/Los_Angeles', 'Pacific/Kiritimati'];

/** What happens to the user. None of it may change a fact. */
export const SURROUNDINGS = {
  clockJump: ({ dice }) => ({
    isModal: true,
    run: () => jest.setSystemTime(Date.now() + dice.pick([-30, -2, 5, 20, 20, 200]) * HOUR),
  }),
  zoneJump: ({ phone, dice }) => ({ isModal: true, run: () => (phone.zone = dice.pick(ZONES)) }),
  wait: ({ dice }) => ({ isModal: true, seconds: dice.pick([4, 30]), run: () => undefined }),
  readHistory: ({ app }) => ({ run: () => app.log.loadAll() }),
  foreground: ({ phone, dice }) => ({ run: () => phone.device.setForeground(dice.chance(0.5)) }),
  connection: ({ phone, dice }) => ({ run: () => phone.device.setOnline(dice.chance(0.6)) }),
  signal: ({ phone }) => ({
    run: () => (phone.hanging ? phone.regainSignal() : (phone.hanging = [])),
  }),

  plan: ({ app, phone, dice }) => ({
    run() {
      phone.billing.receipt = dice.chance(0.7) ? { expiresAt: null, isOnThisPhone: true } : null;
      return app.pro.check();
    },
  }),

  relaunch: ({ world }) => ({ isModal: true, run: () => world.relaunch() }),

  /** The system's backup brings the documents folder to a new phone, and no stored value. */
  async newPhone({ app, memory, phone, world }) {
    await Promise.all([app.snapshots.refresh(), app.photoSharing.load()]);
    const { storage } = phone.device;
    // The old phone alone knows of its uploads, and of the files that it has yet to remove.
    const hasChores = [...storage.values.keys()].some(key => /^(sharing|trash)\//.test(key));
    return (
      !app.snapshots.getState().isPaused &&
      !hasChores && {
        isModal: true,
        run() {
          memory.wishes = [];
          storage.values.clear();
          return world.relaunch();
        },
      }
    );
  },
};
