import { compare } from '../../src/helpers/gearComparison';
import { compareRanks } from '../../src/helpers/ordering';
import { figuresOf, oneDecimal, tallyOf } from '../../src/helpers/ratings';
import { reedOrGear } from '../../src/helpers/reedOrGear';
import { jsonFixture } from '../support/fixtures';

const cases = jsonFixture('rating-cases.json');
const tally = (...ratings) => tallyOf(ratings.map((rating) => ({ rating })));

test.each(cases.figures)('figures of $ratings', ({ ratings, badge, ...shown }) => {
  expect(figuresOf(tally(...ratings))).toMatchObject({ ...shown, dropping: badge });
});

describe.each(['mouthpiece', 'instrument'])('reed or %s', (kind) => {
  test.each(cases.reedOrGear)('$ratings on $mouthpieces: $reedOrGear', (expected) => {
    const sessions = expected.ratings.map((rating, index) => ({
      rating,
      instrumentId: 'same',
      mouthpieceId: 'same',
      [`${kind}Id`]: expected.mouthpieces[index],
    }));
    expect(figuresOf(tallyOf(sessions)).dropping).toBe(expected.badge);
    expect(reedOrGear(sessions)).toEqual(
      expected.reedOrGear && expect.objectContaining({ kind, result: expected.reedOrGear }),
    );
  });
});

test.each([
  [147, 20, '7.4'],
  [-7, 20, '-0.4'],
  [-1, 21, '0.0'],
  [199, 20, '10.0'],
])('%i / %i shows as %s', (numerator, denominator, shown) => {
  expect(oneDecimal(numerator, denominator)).toBe(shown);
});

test('a comparison weighs each reed equally, however often it was played', () => {
  const pairings = [
    { on: tally(9), against: tally(7, 7, 7, 7, 7, 7) },
    { on: tally(5, 6, 5, 6), against: tally(6) },
    { on: tally(8), against: tally(8) },
  ];
  expect(compare(pairings)).toEqual({ reeds: 3, difference: '0.5', higherOn: 1 });
});

test('an average of under three ratings is listed after the ranked ones', () => {
  const order = [tally(8, 8, 8), tally(5, 5, 5), tally(10, 10), tally()];
  expect([...order].reverse().sort(compareRanks)).toEqual(order);
});
