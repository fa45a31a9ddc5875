import { expect, test } from './support/player';

const expectOrder = (player, labels) =>
  expect(player.text(/^Reed \d+$/)).toHaveText(labels.map((number) => `Reed ${number}`));

test('a set is reordered, added to, trimmed, renamed and deleted', async ({
  player,
  page,
  given,
}) => {
  const reeds = [1, 2, 3, 4].map((number) => given.reed(`Reed ${number}`));
  given.reed('Fresh', {
    status: 'breaking_in',
    breakInCycleId: given.cycle('Slowly', [{ title: 'Soak' }]),
  });
  given.set('Orchestra', reeds.slice(0, 3));
  await player.restore(given);
  await player.tap(/^Orchestra/);

  await player.drag('Reed 1', 'Reed 3');
  await expectOrder(player, [2, 3, 1]);
  await player.taps('More options for Reed 1', 'Move up');
  await expectOrder(player, [2, 1, 3]);
  await player.taps(
    'More options for Reed 2',
    'Move down',
    'More options for Reed 3',
    'Remove from set',
    'Add reeds',
  );
  await expect(player.control(/^Fresh, Breaking in/, 'checkbox')).toBeDisabled();
  await player.tick(/^Reed 4/);
  await player.taps('Add 1 reed', 'Rename set');
  await player.fill('Name', 'Pit');
  await player.tap('Save');
  await player.seesControl('Pit', 'heading');

  await page.reload();
  await player.tap('Pit, 3 reeds');
  await expectOrder(player, [1, 2, 4]);
  await player.taps('More options for Pit', 'Delete set', 'Delete');
  await player.tab('Reeds');
  await expectOrder(player, [1, 2, 3, 4]);
});

test('reeds are filtered and sorted', async ({ player, given }) => {
  given.reed('Reed 1');
  given.ratings(given.reed('Reed 10'), [9]);
  given.ratings(given.reed('Reed 2'), [5, 6, 7]);
  await player.restore(given);
  await player.tab('Reeds');
  await expectOrder(player, [1, 2, 10]);
  await player.choose('Average');
  await expectOrder(player, [10, 2, 1]);
  await player.choose('Last 3');
  await expectOrder(player, [2, 1, 10]);
  await player.choose('Retired');
  await player.sees('No retired reeds');
});

test('a long list of reeds loads as it is scrolled', async ({ player, given }) => {
  for (let number = 1; number <= 40; number++) given.reed(`Reed ${number}`);
  await player.restore(given);
  await player.tab('Reeds');
  await expect(async () => {
    await player
      .text(/^Reed \d+$/)
      .last()
      .scrollIntoViewIfNeeded();
    expect(await player.text('Reed 40').count()).toBe(1);
  }).toPass();
});

test('the reed form explains bad input, and loses nothing typed', async ({ player, given }) => {
  given.reed('Légère');
  await player.restore(given);
  await player.tab('Reeds');
  await player.tap('Add reed');
  await player.fill('Notes', 'From the blue box');
  for (const [label, message] of [
    [' ', 'Enter a label'],
    ['x'.repeat(41), 'Use at most 40 characters; this has 41'],
    ['LÉGÈRE ', 'Another reed already has this label'],
  ]) {
    await player.fill('Label', label);
    await player.tap('Save');
    await player.sees(message);
  }
  await player.taps('Back', 'Keep editing');
  await expect(player.control('Notes', 'textbox')).toHaveValue('From the blue box');
  await player.taps('Back', 'Discard');
  await player.seesControl('Reeds', 'heading');
});

test('reactivating a reed whose label is taken asks for a new one', async ({ player, given }) => {
  given.retire(given.reed('A'));
  given.reed('A');
  await player.restore(given);
  await player.tab('Reeds');
  await player.choose('Retired');
  await player.tap(/^A, Retired/);
  await player.menu('Reactivate');
  await player.fill('Label', 'Old A');
  await player.tap('Save');
  await player.seesControl('Old A', 'heading');
  await player.sees('Active');
});

test('deleting a reed counts what goes with it, and offers to retire it', async ({
  player,
  given,
}) => {
  const [session] = given.ratings(given.reed('A'), [8, 7]);
  given.note(session, 'Bright');
  given.recording(session);
  await player.restore(given);
  await player.open('Reeds', 'A');
  await player.menu('Delete');
  await player.sees(/2 sessions, 1 note and 1 recording will be deleted/);
  await player.seesControl('Retire instead');
  await player.tap('Delete');
  await player.sees('Add your first reed');
});

test('a cycle needs a step, and its steps are dragged, edited and deleted', async ({
  player,
  given,
}) => {
  given.cycle('Slowly', [{ title: 'Soak' }, { title: 'Play' }]);
  await player.restore(given);
  await player.open('Settings', 'Break-in cycles');
  await player.tap(/^Slowly/);
  await player.drag('Soak', 'Play');
  await player.tap('2. Soak');
  await player.fill('Target minutes', 'ten');
  await player.tap('Done');
  await player.sees(/^Enter whole minutes/);
  await player.fill('Target minutes', '10');
  await player.taps('Done', 'Save', /^Slowly/);
  await player.seesControl('2. Soak, Target 10 min');

  await player.taps(
    'More options for Soak',
    'Delete step',
    'More options for Play',
    'Delete step',
    'Save',
  );
  await player.sees('Add at least one step');
});

for (const timezoneId of ['Pacific/Honolulu', 'Pacific/Auckland']) {
  test.describe(timezoneId, () => {
    test.use({ timezoneId });

    test('a purchase date reads and saves as the same day', async ({ player, page, given }) => {
      given.reed('A', { purchasedOn: '2026-03-01' });
      await player.restore(given);
      await player.open('Reeds', 'A');
      await player.sees('1 Mar 2026');
      await player.taps('Edit', 'Purchase date: 1 Mar 2026');
      await page.getByLabel('Purchase date', { exact: true }).fill('2026-12-31');
      await player.tap('Save');
      await player.seesControl('A', 'heading');
      await player.sees('31 Dec 2026');
      await player.tap('Back');
      expect((await player.export()).log.reeds[0].purchasedOn).toBe('2026-12-31');
    });
  });
}

test('a cycle created from the reed form is selected on return', async ({ player }) => {
  await player.tab('Reeds');
  await player.taps('Add reed', 'New cycle');
  await player.fill('Name', 'Slow');
  await player.tap('Add step');
  await player.fill('Title', 'Soak');
  await player.taps('Done', 'Save');
  await expect(player.control('Slow', 'radio')).toBeChecked();
});

test('deleting a reed pops every stacked screen that showed it', async ({ player, given }) => {
  given.ratings(given.reed('A'), [8]);
  await player.restore(given);
  await player.open('Reeds', 'A');
  await player.taps(/rated 8$/, 'Reed: A', 'More options for A', 'Delete', 'Delete');
  await player.sees('Add your first reed');
});
