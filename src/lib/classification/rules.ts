import type { Category } from '@/lib/permits/category';

import * as vocabulary from './vocabulary';

export type Outcome = Category | 'routine';

/** The first rule whose terms are in the name decides. */
export type NameRule = [terms: RegExp, outcome: Outcome];

export type TypeRule = {
  /** The category when no name rule applies. */
  category: Category;
  nameRules?: NameRule[];
  isRoutine?: boolean;
  /** Anyone can book this type, so a name that says nothing may be a private event. */
  isOpenBooking?: boolean;
};

/** For types that say little. Specific words come before the words that they overrule. */
const GENERAL_NAME_RULES: NameRule[] = [
  [vocabulary.PROTEST_TERMS, 'protest'],
  [vocabulary.OPERATIONS_TERMS, 'routine'],
  [vocabulary.PARADE_TERMS, 'parade'],
  [vocabulary.NEIGHBORHOOD_TERMS, 'other'],
  [vocabulary.FILM_TERMS, 'filmShoot'],
  [vocabulary.CONCERT_TERMS, 'concert'],
  [vocabulary.RACE_TERMS, 'sport'],
  [vocabulary.FESTIVAL_TERMS, 'festival'],
  [vocabulary.FEST_TERMS, 'festival'],
  [vocabulary.PRIVATE_TERMS, 'routine'],
  [vocabulary.PROCESSION_TERMS, 'ceremony'],
  [vocabulary.CEREMONY_TERMS, 'ceremony'],
  [vocabulary.MARKET_TERMS, 'market'],
  [vocabulary.SCREENING_TERMS, 'other'],
  [vocabulary.PROGRAM_TERMS, 'routine'],
  [vocabulary.PROMOTION_TERMS, 'routine'],
  [vocabulary.PERFORMANCE_TERMS, 'concert'],
  [vocabulary.SPORT_TERMS, 'sport'],
  [vocabulary.MEAL_TERMS, 'routine'],
  [vocabulary.OCCASION_TERMS, 'festival'],
  [vocabulary.ATTRACTION_TERMS, 'other'],
  [vocabulary.SOCIAL_TERMS, 'routine'],
  [vocabulary.RELIGION_TERMS, 'other'],
];

/** A street festival has a type of its own, so a "fest" permitted as a street event is a small one. */
const STREET_NAME_RULES = GENERAL_NAME_RULES.filter(([terms]) => terms !== vocabulary.FEST_TERMS);

const PARADE_NAME_RULES: NameRule[] = [
  [vocabulary.PARADE_TERMS, 'parade'],
  [vocabulary.PRIVATE_TERMS, 'other'],
  [vocabulary.PROCESSION_TERMS, 'ceremony'],
  [vocabulary.RELIGION_TERMS, 'ceremony'],
  [vocabulary.CEREMONY_TERMS, 'ceremony'],
  [vocabulary.PROTEST_TERMS, 'protest'],
  [vocabulary.MARCH_TERMS, 'protest'],
  [vocabulary.RACE_TERMS, 'sport'],
  [vocabulary.CHARITY_WALK_TERMS, 'sport'],
  [vocabulary.NEIGHBORHOOD_TERMS, 'other'],
];

const RELIGIOUS_NAME_RULES: NameRule[] = [
  [vocabulary.PARADE_TERMS, 'parade'],
  [vocabulary.NEIGHBORHOOD_TERMS, 'other'],
  [vocabulary.PROGRAM_TERMS, 'routine'],
];

const NEIGHBORHOOD_NAME_RULES: NameRule[] = [[vocabulary.NEIGHBORHOOD_TERMS, 'other']];

const TYPE_RULES: [eventTypes: string[], rule: TypeRule][] = [
  // The empty key is a row without a type.
  [
    ['special event', ''],
    { category: 'other', nameRules: GENERAL_NAME_RULES, isOpenBooking: true },
  ],
  [['street event'], { category: 'other', nameRules: STREET_NAME_RULES, isOpenBooking: true }],
  [['plaza event', 'plaza partner event'], { category: 'other', nameRules: GENERAL_NAME_RULES }],
  [
    ['open street partner event', 'open culture'],
    { category: 'other', nameRules: STREET_NAME_RULES },
  ],
  [['parade'], { category: 'parade', nameRules: PARADE_NAME_RULES }],
  [['religious event'], { category: 'ceremony', nameRules: RELIGIOUS_NAME_RULES }],
  [['street festival', 'weekend walk'], { category: 'festival' }],
  [['single block festival'], { category: 'festival', nameRules: NEIGHBORHOOD_NAME_RULES }],
  [
    ['stationary demonstration', 'rally'],
    { category: 'protest', nameRules: NEIGHBORHOOD_NAME_RULES },
  ],
  [['shooting permit', 'filming photography'], { category: 'filmShoot' }],
  [
    ['athletic race tour', 'athletic charitable', 'athletic', 'marathon', 'stickball'],
    { category: 'sport' },
  ],
  [['farmers market', 'sidewalk sale'], { category: 'market' }],
  [['sport youth', 'sport adult'], { category: 'sport', isRoutine: true }],
  [
    [
      'production event',
      'theater load in and load outs',
      'rigging permit',
      'construction',
      'clean up',
      'miscellaneous',
    ],
    { category: 'other', isRoutine: true },
  ],
];

const TYPE_RULE_BY_KEY = new Map(
  TYPE_RULES.flatMap(([eventTypes, rule]) => eventTypes.map((key) => [key, rule] as const)),
);

/** Block parties, health fairs and unknown types are listed as `other`, whatever their names. */
const DEFAULT_TYPE_RULE: TypeRule = { category: 'other' };

export function getTypeRule(eventTypeKey: string): TypeRule {
  return TYPE_RULE_BY_KEY.get(eventTypeKey) ?? DEFAULT_TYPE_RULE;
}
