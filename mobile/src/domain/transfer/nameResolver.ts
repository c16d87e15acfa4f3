import type { Genre } from '@hanken/contract';
import { v5 as uuidOfName, validate as isUuid } from 'uuid';
import { mergedId } from '../places/merges';
import { isOwn, NAME_LIMIT, ownId, type OwnEntries } from '../places/ownEntries';
import { foldText } from '../search/fold';
import { fitsIn } from '../text';
import { finderOf, isNamed, type Finding } from './names';
import { Problem, type Answers, type NameQuestion, type Surroundings } from './rideList';

/** What a row says about a park or an attraction. */
interface Mention {
  kind: NameQuestion['kind'];
  name: string;
  /** From an id column, as the app's own rides file has. */
  id: string;
  parkId: string | null;
}

/** Its genre is unknown unless its row gave one. */
type NewAttraction = Omit<OwnEntries['attractions'][number], 'genre'> & { genre?: Genre };

export interface Resolution {
  outcome: string | Problem;
  question?: NameQuestion;
}

/** The same name always gives the same id, so a later import follows an entry that was merged. */
const NAMESPACE = '6b1f0c9e-52d4-4a7b-9c36-0e8d7f41a2b5';

const UNANSWERED = {
  park: ['unknownPark', 'whichPark'],
  attraction: ['unknownAttraction', 'whichAttraction'],
} as const;

/** Turns one list's names into ids, and gathers the questions and new entries that they raise. */
export class NameResolver {
  readonly questions = new Map<string, NameQuestion>();
  readonly newParks = new Map<string, OwnEntries['parks'][number]>();
  readonly newAttractions = new Map<string, NewAttraction>();
  private readonly resolutions = new Map<string, Resolution>();
  private readonly known: Record<Mention['kind'], Set<string>>;

  constructor(
    private readonly surroundings: Surroundings,
    private readonly answers: Answers['names'],
  ) {
    const { places, ledger } = surroundings;
    // The log may hold ids of a newer catalog.
    const ridden = Object.values(ledger.parks).flatMap(tally => Object.keys(tally.attractions));
    this.known = {
      park: new Set([...places.parks.map(({ id }) => id), ...Object.keys(ledger.parks)]),
      attraction: new Set([...places.attractions.map(({ id }) => id), ...ridden]),
    };
  }

  park(name: string, id: string, timeZone: string): Resolution {
    return this.resolve({ kind: 'park', name, id, parkId: null }, newId => {
      this.newParks.set(
        newId,
        this.newParks.get(newId) ?? { id: newId, name: name || id, timeZone },
      );
    });
  }

  attraction(name: string, id: string, parkId: string | null, genre?: Genre): Resolution {
    return this.resolve({ kind: 'attraction', name, id, parkId }, (newId, at) => {
      const entry = { id: newId, name: name || id, genre, parkId: at };
      this.newAttractions.set(newId, this.newAttractions.get(newId) ?? entry);
    });
  }

  parkOf(attractionId: string): string {
    const { places } = this.surroundings;
    return (this.newAttractions.get(attractionId) ?? places.attraction(attractionId)).parkId;
  }

  zoneOf(parkId: string): string {
    return (this.newParks.get(parkId) ?? this.surroundings.places.park(parkId)).timeZone;
  }

  private resolve(mention: Mention, add: (id: string, parkId: string) => void): Resolution {
    const key = `${mention.kind}\n${mention.parkId}\n${mention.id}\n${mention.name}`;
    let resolution = this.resolutions.get(key);
    if (!resolution) {
      resolution = this.byId(mention, add) ?? this.byName(mention, add);
      this.resolutions.set(key, resolution);
    }
    return resolution;
  }

  private find({ kind, name, parkId }: Mention): Finding<{ id: string }> {
    const finder = finderOf(this.surroundings.places);
    return kind === 'park' ? finder.park(name) : finder.attraction(name, parkId);
  }

  /** Null when the id is of no use, as on a row that was copied and given another name. */
  private byId(mention: Mention, add: (id: string, parkId: string) => void): Resolution | null {
    const { kind, name, parkId } = mention;
    const { places, own } = this.surroundings;
    const id = mergedId(mention.id, own.merges);
    if (this.known[kind].has(id)) {
      const isInPark = kind === 'park' || !parkId || places.attraction(id).parkId === parkId;
      const fits = id !== mention.id || (isInPark && (!name || isNamed(places[kind](id), name)));
      return fits ? { outcome: id } : null;
    }
    const added = (kind === 'park' ? this.newParks : this.newAttractions).get(id);
    const isOwnEntry =
      isOwn(id) &&
      isUuid(id.slice(ownId('').length)) &&
      name !== '' &&
      fitsIn(name, NAME_LIMIT) &&
      (added?.name ?? name) === name &&
      (kind === 'park' || parkId !== null);
    if (!isOwnEntry || isOwn(this.find(mention).match?.id ?? '')) {
      return null;
    }
    add(id, parkId ?? '');
    return { outcome: id };
  }

  private byName(mention: Mention, add: (id: string, parkId: string) => void): Resolution {
    const { kind, parkId } = mention;
    const name = mention.name || mention.id;
    const { match, isGuess, candidates } = this.find({ ...mention, name });
    if (match && !isGuess) {
      return { outcome: match.id };
    }
    if (!fitsIn(name, NAME_LIMIT)) {
      return { outcome: new Problem('longName', name) };
    }
    const spelling = foldText(name) || name;
    const ownEntry = (at: string): string => {
      const newId = ownId(uuidOfName(JSON.stringify([at, spelling]), NAMESPACE));
      const id = mergedId(newId, this.surroundings.own.merges);
      if (!this.known[kind].has(id)) {
        add(id, at);
      }
      return id;
    };
    // A park that is only now being added has no attraction to choose from.
    if (parkId && this.newParks.has(parkId)) {
      return { outcome: ownEntry(parkId) };
    }

    const key = `${kind}/${parkId ?? ''}/${spelling}`;
    const question = this.questions.get(key) ?? {
      key,
      kind,
      name,
      parkId,
      candidateIds: candidates.map(({ id }) => id),
      answer: this.answers[key] ?? (match && { kind: 'entry', id: match.id }),
      rows: 0,
    };
    this.questions.set(key, question);
    const { answer } = question;
    if (!answer || answer.kind === 'skip') {
      const cause = answer ? 'skipped' : UNANSWERED[kind][Math.min(1, candidates.length)];
      return { question, outcome: new Problem(cause, name) };
    }
    return {
      question,
      outcome: answer.kind === 'entry' ? answer.id : ownEntry(answer.parkId ?? parkId ?? ''),
    };
  }
}
