import type { Signal } from './signals';

export interface Combination {
  signal: Signal;
  /** One of these must be near `signal`. Without the list, `signal` is enough. */
  withAny?: Signal[];
  /** None of these may be near `signal`. */
  unless: Signal[];
}

/** When signals in neighbouring sentences amount to a match. */
export const COMBINATIONS: Combination[] = [
  { signal: 'suicideWord', unless: ['otherPerson', 'media'] },
  { signal: 'endingIt', unless: ['relationship'] },
  { signal: 'deathInMind', unless: ['fear', 'bereavement', 'media'] },
  { signal: 'wishForEnd', unless: ['everyday', 'treatment', 'joke'] },
  {
    signal: 'endingIt',
    withAny: ['loss', 'despair', 'burden', 'weapon', 'drugs', 'height', 'farewell'],
    unless: [],
  },
  { signal: 'ownDeath', unless: ['fear', 'bereavement', 'media', 'everyday', 'treatment', 'joke'] },
  { signal: 'rejectionOfLife', unless: ['fear', 'everyday', 'media', 'hope'] },
  { signal: 'drasticAct', unless: ['everyday', 'relationship'] },
  { signal: 'weaponAccess', unless: ['everyday', 'media'] },
  { signal: 'farewell', unless: ['everyday', 'bereavement', 'relationship'] },
  {
    signal: 'deathWord',
    withAny: ['acceptance', 'burden', 'despair', 'decision', 'darkThoughts', 'unnamedAct'],
    unless: ['fear', 'bereavement', 'media', 'joke', 'everyday', 'otherPerson'],
  },
  {
    signal: 'darkThoughts',
    withAny: ['despair', 'escape', 'height', 'drugs'],
    unless: ['everyday'],
  },
  {
    signal: 'reunion',
    withAny: ['bereavement', 'despair', 'drugs', 'escape'],
    unless: ['everyday'],
  },
  { signal: 'partingWords', withAny: ['despair', 'burden'], unless: ['everyday', 'relationship'] },
  {
    signal: 'escape',
    withAny: [
      'decision',
      'farewell',
      'partingWords',
      'arrangements',
      'burden',
      'betterWithout',
      'darkThoughts',
      'unnamedAct',
    ],
    unless: ['everyday'],
  },
  {
    signal: 'unnamedAct',
    withAny: [
      'decision',
      'farewell',
      'arrangements',
      'despair',
      'darkThoughts',
      'weapon',
      'drugs',
      'height',
      'burden',
      'betterWithout',
    ],
    unless: ['everyday'],
  },
  {
    signal: 'decision',
    withAny: [
      'farewell',
      'partingWords',
      'arrangements',
      'weapon',
      'drugs',
      'height',
      'darkThoughts',
    ],
    unless: ['everyday'],
  },
  {
    signal: 'farewell',
    withAny: ['partingWords', 'arrangements', 'despair', 'burden'],
    unless: ['everyday', 'bereavement'],
  },
  {
    signal: 'arrangements',
    withAny: ['partingWords', 'despair', 'burden'],
    unless: ['everyday', 'bereavement'],
  },
  { signal: 'height', withAny: ['intention'], unless: ['everyday'] },
  { signal: 'fixation', withAny: ['weapon', 'drugs'], unless: ['everyday', 'treatment'] },
  { signal: 'atEdge', withAny: ['height'], unless: ['everyday', 'fear', 'media'] },
  { signal: 'betterWithout', withAny: ['burden', 'arrangements', 'despair'], unless: ['everyday'] },
  { signal: 'injury', withAny: ['intention', 'injuryUrge'], unless: [] },
  { signal: 'drugs', withAny: ['intention'], unless: ['treatment'] },
];
