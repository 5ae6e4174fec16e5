import type { Service } from '@conference/domain/programme/records';
import { fold } from '@conference/domain/text/fold';
import type { Geometry, Shape, ShapeKind } from '@conference/domain/venue/plan';
import type { SourceFeature, Tags } from './features';

/** OpenStreetMap's keys, and those under which other plans say what a feature is. */
const CATEGORY_TAGS = [
  'amenity',
  'room',
  'highway',
  'emergency',
  'tourism',
  'indoor',
  'category',
  'kind',
  'type',
  'tipo',
  'tipus',
  'use',
  'uso',
];

const SERVICE_WORDS: [Service, RegExp][] = [
  [
    'toilets',
    /^(?:(?:accessible|disabled|men'?s|women'?s) )?(?:toilets?|toilettes|restrooms?|wc|aseos?|banos?|lavabos?)\b/,
  ],
  ['lift', /^(?:elevators?|lifts?|ascensor(?:es|s)?|ascenseurs?)(?: \w{1,2})?$/],
  [
    'first_aid',
    /^(?:first aid|defibrillator|dae|aed|primeros auxilios|primers auxilis|enfermeria|infermeria|botiquin)\b/,
  ],
  [
    'information',
    /^(?:info(?:rmation|rmacion?)?(?: desk| point)?|reception(?: desk)?|recepcion?|help desk)$/,
  ],
  [
    'food',
    /^(?:cafe|cafeteria|bar|pub|restaurante?|fast food|food(?: court)?|canteen|catering|comedor|menjador)$/,
  ],
];
const ACCESSIBLE = /\b(?:acces+ibles?|adaptad[oa]s?|adaptats?|disabled|wheelchair|pmr)\b/;

const KIND_WORDS: [ShapeKind, RegExp][] = [
  ['stairs', /^(?:stairs|steps|staircase|escalator|escaleras?|escala|escales)$/],
  ['stand', /^(?:stand|booth|estand)$/],
  ['corridor', /^(?:corridor|walkway|hallway|lobby|foyer|pasillo|passadis|vestibulo?)$/],
  ['building', /^(?:level|building|outline|footprint|edificio?)$/],
  ['wall', /^(?:wall|column|muro|pared)$/],
  ['door', /^(?:door|entrance|puerta|porta)$/],
  ['void', /^(?:void|opentobelow)$/],
  ['outdoor', /^(?:terrace|garden|terraza|terrassa|jardin?)$/],
  ['area', /^(?:area|platform|parking)$/],
  ['room', /^(?:room|auditorium|sala|aula)$/],
];

function has(tags: Tags, key: string): boolean {
  return Boolean(tags[key]) && tags[key] !== 'no';
}

function serviceOf(words: string[], tags: Tags): Service | null {
  const service = SERVICE_WORDS.find(([, pattern]) => words.some((word) => pattern.test(word)))?.[0] ?? null;
  const accessible = ['wheelchair', 'toilets:wheelchair'].some((key) =>
    ['yes', 'designated'].includes(String(tags[key])),
  );
  return service === 'toilets' && (accessible || ACCESSIBLE.test(words.join(' ')))
    ? 'accessible_toilets'
    : service;
}

function kindOf(categories: string[], { name, tags }: SourceFeature, geometry: Geometry): ShapeKind {
  if (has(tags, 'stairs')) return 'stairs';
  if (geometry.type === 'Point' && (has(tags, 'door') || has(tags, 'entrance'))) return 'door';
  if (/^(?:stand|booth|estand)\b/i.test(name)) return 'stand';
  const stated = KIND_WORDS.find(([, pattern]) => categories.some((word) => pattern.test(word)))?.[0];
  if (stated) return stated;
  if (has(tags, 'building')) return 'building';
  if (geometry.type === 'MultiLineString') return 'wall';
  return name && geometry.type !== 'Point' && !has(tags, 'railway') ? 'room' : 'area';
}

/** What a feature is, from its tags and, failing those, its name. */
export function classify(feature: SourceFeature, geometry: Geometry): Pick<Shape, 'kind' | 'service'> {
  const wordsOf = (value: unknown): string[] =>
    typeof value === 'string' ? [fold(value).replaceAll('_', ' ')] : [];
  const categories = CATEGORY_TAGS.flatMap((tag) => wordsOf(feature.tags[tag]));
  const service = serviceOf([...categories, ...wordsOf(feature.name)], feature.tags);
  return { kind: service ? 'service' : kindOf(categories, feature, geometry), service };
}
