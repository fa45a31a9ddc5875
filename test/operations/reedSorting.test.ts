import { readReedPage } from '../../src/queries/reeds';
import { createPhone } from '../support/phone';
import { addReed, play, read } from '../support/player';

const RATINGS_BY_LABEL = {
  'Reed 10': [10],
  'Reed 11': [1, 7, 7, 7],
  'Reed 9': [10, 6, 6, 6],
  'reed 2': [],
};

let phone;

beforeAll(async () => {
  phone = await createPhone();
  for (const [label, ratings] of Object.entries(RATINGS_BY_LABEL)) {
    const reedId = await addReed(phone, label);
    for (const rating of ratings) await play(phone, reedId, { rating });
  }
});

describe.each([
  ['name', ['reed 2', 'Reed 9', 'Reed 10', 'Reed 11']],
  ['average', ['Reed 10', 'Reed 9', 'Reed 11', 'reed 2']],
  ['trailing3', ['Reed 11', 'Reed 9', 'reed 2', 'Reed 10']],
])('sorted by %s', (sort, expectedOrder) => {
  test.each([1, 3, 9])('a page of %i reeds is a prefix of the full order', async (limit) => {
    const { items } = await read(phone, readReedPage, { statuses: ['active'], sort, limit });
    expect(items.map(({ reed }) => reed.label)).toEqual(expectedOrder.slice(0, limit));
  });
});
