import { PARKS } from '../catalog';
import { all } from '../facts';
import { newId } from './visits';

function adding(entry, run) {
  const isNamed = ({ name }) => name === entry.name;
  return {
    run,
    effect: (facts, seen) => (facts[`own/${newId(facts, seen, 'own', isNamed)}`] = entry),
  };
}

export const PLACE_DEEDS = {
  addPark: ({ app, label: name }) => adding({ name }, () => app.catalog.addPark(name)),

  addAttraction({ app, label: name, visit, parkId: anyParkId }) {
    const parkId = visit?.parkId ?? anyParkId;
    return adding({ name, parkId }, () =>
      app.catalog.addAttraction(parkId, { name, genre: 'coaster' }),
    );
  },

  renameEntry({ app, any, label: name }) {
    const id = any('own')?.id;
    return (
      id && {
        run: () => app.ownEntries.rename(id, { name, genre: null }),
        effect: facts => (facts[`own/${id}`] = { ...facts[`own/${id}`], name }),
      }
    );
  },

  removeEntry({ app, any }) {
    const id = any('own')?.id;
    return (
      id && {
        isModal: true,
        run: () => app.ownEntries.remove(id),
        effect: facts =>
          all(facts, 'own')
            .filter(entry => entry.id === id || entry.parkId === id)
            .forEach(entry => delete facts[`own/${entry.id}`]),
      }
    );
  },

  merge({ app, any, dice }) {
    const entry = any('own');
    const into = entry?.parkId ? `${entry.parkId}.dragon` : dice.pick(PARKS).id;
    return (
      entry && {
        inSteps: true,
        run: () => app.ownEntries.merge(entry.id, into),
        effect: facts => (facts[`merge/${entry.id}`] = { into }),
      }
    );
  },

  riddenBefore({ app, attractionAt, parkId }) {
    const id = attractionAt(parkId);
    return (
      id && {
        run: () => app.setRiddenBefore(id, true),
        effect: facts => (facts[`credit/${id}`] = {}),
      }
    );
  },

  neverRidden({ app, any }) {
    const id = any('credit')?.id;
    return (
      id && {
        run: () => app.setRiddenBefore(id, false),
        effect: facts => delete facts[`credit/${id}`],
      }
    );
  },
};
