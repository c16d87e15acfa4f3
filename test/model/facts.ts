import { mapValues, pick, range } from 'es-toolkit';

// The model is a flat table of facts, such as `rides/<id>`: { visitId, attractionId, count, note }.
// This file reads the same table from the phone's raw values and files, with none of the app's code.

const FIELDS = {
  rides: ['attractionId', 'count', 'note'],
  meals: ['item', 'photoId'],
  notes: ['text'],
  photos: [],
};

/** Each fact of that kind, with its id. */
export function all(facts, kind: string) {
  return Object.keys(facts)
    .filter(key => key.startsWith(`${kind}/`))
    .map(key => ({ ...facts[key], id: key.slice(kind.length + 1) }));
}

export function stored({ storage }, key: string) {
  const { data, parts } = JSON.parse(storage.values.get(key) ?? '{}');
  const texts = range(parts ?? 0).map(index => storage.values.get(`${key}#${index}`));
  return parts ? JSON.parse(texts.join('')).data : data;
}

export function storedVisits(device) {
  return [...device.storage.values.keys()]
    .filter(key => key.startsWith('visit/') && !key.includes('#'))
    .flatMap(key => stored(device, key) ?? []);
}

/** A merge is decided by one write, and the records that name the old id follow in their own time. */
export function withMerges(facts) {
  const current = id => facts[`merge/${id}`]?.into ?? id;
  const merged = {};
  for (const [key, fact] of Object.entries(facts)) {
    const [kind, id] = key.split('/');
    if (kind !== 'own' || current(id) === id) {
      merged[kind === 'credit' ? `credit/${current(id)}` : key] = mapValues(fact, (value, field) =>
        field === 'parkId' || field === 'attractionId' ? current(value) : value,
      );
    }
  }
  return merged;
}

export function factsOn(device, visits) {
  const facts = {};
  for (const visit of visits) {
    facts[`visit/${visit.id}`] = pick(visit, ['parkId', 'date', 'note']);
    for (const [kind, fields] of Object.entries(FIELDS)) {
      for (const record of visit[kind]) {
        const key = `${kind}/${record.id}`;
        facts[key in facts ? `${key} again` : key] = { visitId: visit.id, ...pick(record, fields) };
      }
    }
    for (const { id, localUri } of visit.photos) {
      const pixels = String(Buffer.from(device.disk.get(device.documents.uriOf(localUri)) ?? ''));
      if (pixels.endsWith('.')) {
        facts[`file/${id}`] = { visitId: visit.id, pixels };
      }
    }
  }
  const { parks = [], attractions = [], merges = {} } = stored(device, 'ownEntries') ?? {};
  for (const entry of [...parks, ...attractions]) {
    facts[`own/${entry.id}`] = pick(entry, ['name', 'parkId']);
  }
  Object.entries(merges).forEach(([id, into]) => (facts[`merge/${id}`] = { into }));
  Object.keys(stored(device, 'credits') ?? {}).forEach(id => (facts[`credit/${id}`] = {}));
  return facts;
}
