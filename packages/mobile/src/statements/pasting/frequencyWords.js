import { MAX_INTERVAL_COUNT } from '../../constants/limits';
import { createPattern, extractMatch } from './extractMatch';

const COUNTS_BY_WORD = { other: 2, two: 2, three: 3, four: 4, six: 6 };
const FREQUENCIES_BY_UNIT = { day: 'daily', week: 'weekly', month: 'monthly', year: 'yearly' };
const UNKNOWN = { isUnknown: true };

const PER = '(?:\\b(?:once an?|per|an?|each|every) |/ ?)';

/** A longer phrase comes before one that it contains. "Bimonthly" has two meanings. */
const PHRASES = [
    ['\\b(?:twice (?:a |per )?month(?:ly)?|semi-? ?monthly)', { frequency: 'semimonthly' }],
    ['\\b(?:twice (?:a |per )?year|semi-? ?annual(?:ly)?|half-? ?yearly)', { intervalCount: 6 }],
    ['\\b(?:bi-? ?(?:monthly|annual(?:ly)?)|twice|times (?:a|per))', UNKNOWN],
    [`\\bbi-? ?weekly|\\bfortnightly|${PER}fortnight|\\bevery other`, { frequency: 'biweekly' }],
    [`\\bquarterly|${PER}(?:quarter|qtr)`, { intervalCount: 3 }],
    [`\\b(?:weekly|pw)|${PER}(?:week|wk)`, { frequency: 'weekly' }],
    [`\\b(?:monthly|pcm)|${PER}(?:month|mth|mo)`, { frequency: 'monthly' }],
    [`\\b(?:yearly|annual(?:ly)?)|${PER}(?:year|yr|annum)`, { frequency: 'yearly' }],
    [`(?!^)\\bdaily|${PER}day`, { frequency: 'daily' }],
    ['\\b(?:once|one-? ?(?:off|time))', { frequency: 'once' }],
];

function readInterval([, countText, unit]) {
    const intervalCount = COUNTS_BY_WORD[countText.toLowerCase()] ?? Number(countText);
    const frequency = FREQUENCIES_BY_UNIT[unit.toLowerCase()];
    const maxCount = frequency === 'yearly' ? 1 : MAX_INTERVAL_COUNT;
    if (intervalCount < 1 || intervalCount > maxCount) {
        return UNKNOWN;
    }
    const isBiweekly = frequency === 'weekly' && intervalCount === 2;
    return isBiweekly ? { frequency: 'biweekly' } : { frequency, intervalCount };
}

const READERS = [
    [
        createPattern('\\bevery (\\d+|other|two|three|four|six) (day|week|month|year)s?\\b'),
        readInterval,
    ],
    [createPattern('\\b(\\d|two|three|four|six)-(week|month)ly\\b'), readInterval],
    ...PHRASES.map(([source, fields]) => [createPattern(`(?:${source})\\b`), () => fields]),
];

/** Returns `{value, rest}`, where `value` has schedule fields or `isUnknown`, or returns null. */
export function extractFrequency(text) {
    return extractMatch(text, READERS);
}
