import { averageOf } from '../../src/helpers/ratings';
import { listAllGear } from '../../src/queries/gear';
import { readSideBySide } from '../../src/queries/gearComparison';
import { readGearDetail } from '../../src/queries/gearDetail';
import { readReedDetail } from '../../src/queries/reedDetail';
import { readLineup } from '../../src/queries/rotations';
import { fixture, jsonFixture } from '../support/fixtures';
import { createPhone } from '../support/phone';
import { logOf, read, restoreZip } from '../support/player';

// Both the log and its figures were made by a separate program.
const expected = jsonFixture('backups/doubler.expected.json');

let phone, log, gearNamed;

beforeAll(async () => {
  phone = await createPhone();
  await restoreZip(phone, fixture('backups/doubler.zip'));
  log = await logOf(phone);
  const gear = Object.values(await read(phone, listAllGear)).flat();
  gearNamed = (name) => ({ ...gear.find((piece) => piece.name === name), reedLimit: 6 });
});

test.each(Object.entries(expected.counts))('%s: %i', (table, count) => {
  expect(log[table]).toHaveLength(count);
});

test.each(Object.entries(expected.next))('next in %s is %s', async (name, label) => {
  const { rotations } = await read(phone, readLineup);
  const { suggestion } = rotations.find((rotation) => rotation.name === name);
  expect(log.reeds.find(({ id }) => id === suggestion.reedId).label).toBe(label);
});

test.each(Object.entries(expected.reeds))('reed %s', async (label, shown) => {
  const { id } = log.reeds.find((reed) => reed.label === label);
  const { reed, figures, cause } = await read(phone, readReedDetail, id);
  expect({
    ...reed,
    ...figures,
    badge: figures.dropping,
    reedOrGear: cause?.result ?? null,
  }).toMatchObject(shown);
});

test.each(Object.entries(expected.gear))('gear %s', async (name, shown) => {
  const { usage } = await read(phone, readGearDetail, gearNamed(name));
  expect({ ...usage, average: averageOf(usage) }).toMatchObject(shown);
});

test.each(expected.comparisons)('$gear against $against', async ({ gear, against, ...shown }) => {
  const sideBySide = await read(phone, readSideBySide, {
    ...gearNamed(gear),
    againstId: gearNamed(against).id,
  });
  const { rivals } = await read(phone, readGearDetail, gearNamed(gear));
  expect(sideBySide.comparison).toEqual(shown);
  expect(rivals.find((rival) => rival.gear.name === against).comparison).toEqual(shown);
});
