import { addDays } from '../../../mobile/src/domain/time';
import { backupOf, restoreInto } from '../../support/backups';
import { answerName, previewFile } from '../../support/imports';
import { LISTED_COASTERS, PARKS } from '../catalog';
import { all } from '../facts';
import { keysWithin, newId } from './visits';

function addListedRide(facts, seen, { date, parkId, attractionId, count, note }) {
  const id = newId(facts, seen, 'rides', ride => ride.note === note && ride.count === count);
  const isDeleted = visit => !seen[`visit/${visit.id}`] && visit.date === date;
  const visitId = seen[`rides/${id}`]?.visitId ?? all(facts, 'visit').find(isDeleted)?.id;
  facts[`visit/${visitId}`] ??= { parkId, date, note: '' };
  facts[`rides/${id}`] = { visitId, attractionId, count, note };
}

export const FILE_DEEDS = {
  /** A day of its own, one that the log may have, an attraction that the catalog lacks and a credit. */
  async importList({ app, dice, facts: known, memory, visit, label: note, serial }) {
    const anyDay = () => ({
      parkId: dice.pick(PARKS).id,
      date: addDays('2026-01-01', -dice.between(0, 800)),
    });
    const isListable = visit?.date < '2026-12-01' && !visit.parkId.startsWith('own:');
    const { parkId, date } = isListable ? visit : anyDay();
    const ownName = `unlisted ${crypto.randomUUID()}`;
    // No other deed rides Meteor, so no row is rightly skipped as a duplicate.
    const rows = [
      { ...anyDay(), name: 'meteor', count: 1 },
      { parkId, date, name: 'meteor', count: 2 },
      { ...anyDay(), name: ownName, count: 3 },
    ];
    const credit = LISTED_COASTERS[serial];
    const lines = [
      'date,park,attraction,count,wait,note',
      ...rows.map(row => [row.date, row.parkId, row.name, row.count, serial, note].join()),
      `,${credit.parkId},${credit.name},,,`,
    ];
    await previewFile(app, lines, `${note}.csv`);
    await answerName(app, ownName, { kind: 'own' });
    const added = (memory.imports[`${note}.csv`] = new Set());
    return {
      inSteps: true,
      run: () => app.importer.commit(),
      effect(facts, seen) {
        const before = { ...known, ...facts };
        const ownId = newId(facts, seen, 'own', ({ name }) => name === ownName);
        facts[`own/${ownId}`] = { name: ownName, parkId: rows[2].parkId };
        facts[`credit/${credit.id}`] = {};
        for (const row of rows) {
          const attractionId = row.name === ownName ? ownId : `${row.parkId}.${row.name}`;
          addListedRide(facts, seen, { ...row, attractionId, note });
        }
        Object.keys(facts).forEach(key => key in before || added.add(key));
      },
    };
  },

  /** What the import added goes, except a visit or an attraction that has found another use. */
  async undoImport({ app, memory }) {
    await app.importer.receipts.open();
    const [receipt] = app.importer.receipts.getState().receipts;
    return (
      receipt && {
        inSteps: true,
        run: () => app.importer.undo(receipt),
        effect(facts) {
          const isKept = {
            rides: () => false,
            credit: () => false,
            visit: ({ id, note }) => note || keysWithin(facts, id).length > 0,
            own: ({ id }) =>
              facts[`credit/${id}`] || all(facts, 'rides').some(ride => ride.attractionId === id),
          };
          for (const kind of Object.keys(isKept)) {
            for (const fact of all(facts, kind)) {
              const key = `${kind}/${fact.id}`;
              if (memory.imports[receipt.fileName].has(key) && !isKept[kind](fact)) {
                delete facts[key];
              }
            }
          }
        },
      }
    );
  },

  backUp: ({ app, facts, memory }) => ({
    isModal: true,
    run: async () => (memory.backup = { file: await backupOf(app), facts }),
  }),

  restore: ({ app, memory: { backup } }) =>
    backup && {
      inSteps: true,
      isModal: true,
      run: () => restoreInto(app, backup.file),
      effect: facts => Object.assign(facts, { ...backup.facts, ...facts }),
    },

  erase: ({ app, memory }) => ({
    isModal: true,
    run() {
      memory.wishes = [];
      return app.eraseEverything();
    },
    effect: facts => Object.keys(facts).forEach(key => delete facts[key]),
  }),
};
