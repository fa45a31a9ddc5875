import { labelKey, nextFreeLabel } from '../../src/helpers/labels';
import {
  describeRest,
  formatDuration,
  formatTimer,
  speakDuration,
} from '../../src/helpers/wording/time';
import { label, note, typedMinutes } from '../../src/types/fields';

const errorOf = (schema, value) => schema.safeParse(value).error?.issues[0].message;

test.each(['LÉGÈRE', ' légère ', 'Le\u0301ge\u0300re'])(
  '%j is the same label as Légère',
  (typed) => {
    expect(labelKey(typed)).toBe(labelKey('Légère'));
  },
);

test.each([
  ['V12 3', [], 'V12 4'],
  ['V12 3', ['v12 4', 'V12 5'], 'V12 6'],
  ['#09', [], '#10'],
  ['A-007', [], 'A-008'],
  ['Java', [], 'Java 2'],
  ['Rico 2.5', [], 'Rico 2.5 2'],
])('after %s, with %j taken, comes %s', (last, taken, next) => {
  expect(nextFreeLabel(last, taken)).toBe(next);
});

test('lengths count characters, and nothing is cut', () => {
  expect(label.parse('🎷'.repeat(40))).toBe('🎷'.repeat(40));
  expect(errorOf(label, 'e\u0301'.repeat(40))).toBeUndefined();
  expect(errorOf(label, '🎷'.repeat(41))).toBe('Use at most 40 characters; this has 41');
  expect(errorOf(note, 'x'.repeat(2001))).toBe('Use at most 2,000 characters; this has 2,001');
  expect(errorOf(label, '   ')).toBe('Enter a label');
  expect(errorOf(note, 'before\0after')).toBe('Remove the unreadable character');
});

test.each(['40', ' 40 ', '040', '40 min', '40min.', '40 Minutes', '４０'])(
  '%j is 40 minutes',
  (typed) => {
    expect(typedMinutes.parse(typed)).toBe(40);
  },
);

test.each(['0', '-5', '1.5', '1:30', '2 h', '1441', 'soon'])('%j is not a length', (typed) => {
  expect(errorOf(typedMinutes, typed)).toBe('Enter whole minutes, from 1 to 1440');
});

test.each([
  [0, '0 s', '00:00', '0 seconds'],
  [61, '1 min', '01:01', '1 minute and 1 second'],
  [3599, '1 h', '59:59', '59 minutes and 59 seconds'],
  [3900, '1 h 05 min', '1:05:00', '1 hour and 5 minutes'],
])('%i seconds in words', (seconds, length, timer, speech) => {
  expect([formatDuration(seconds), formatTimer(seconds), speakDuration(seconds)]).toEqual([
    length,
    timer,
    speech,
  ]);
});

test('rest is counted in the player’s calendar days', () => {
  const lateEvening = new Date(2027, 0, 4, 23, 50).toISOString();
  expect(describeRest(lateEvening, new Date(2027, 0, 4, 23, 59))).toBe('Played today');
  expect(describeRest(lateEvening, new Date(2027, 0, 5, 8))).toBe('Rested 1 day');
  expect(describeRest(lateEvening, new Date(2027, 0, 8, 8))).toBe('Rested 4 days');
});
