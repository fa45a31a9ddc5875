import { expect, test } from './support/player';

test('a new player goes from nothing to a rated session, which outlasts a reload', async ({
  player,
  page,
}) => {
  await player.tap('Create set');
  await player.fill('Name', 'Orchestra');
  await player.tap('Add a new reed');
  await player.fill('Label', 'V12 1');
  await player.fill('Strength', '3½');
  await player.taps('Save and add another', 'Save and add another');
  await expect(player.control('Label', 'textbox')).toHaveValue('V12 3');
  await player.tap('Save');
  await expect(player.control('V12 3, Clarinet · 3½', 'checkbox')).toBeChecked();
  await player.taps('Save', 'Play V12 1');
  await player.finish(8);

  await page.reload();
  await player.seesControl('Orchestra, 3 reeds');
  await player.sees('Next: V12 2');
  await player.sees('8.0');
});

test('Session Setup with no reeds leads to adding one, and back', async ({ player }) => {
  await player.taps('Start session', 'Add reed');
  await player.fill('Label', 'First');
  await player.tap('Save');
  await player.seesControl(/^Reed: First/);
  await player.tap('Start');
  await player.seesControl('End');
});

test('a wide window can load the sample and reset', async ({ player, page }) => {
  await player.sees('No rotation sets yet');
  await player.seesNo('Load sample data');
  await page.setViewportSize({ width: 1200, height: 800 });
  await player.tap('Load sample data');
  await player.sees('Dropping');
  await player.sees('V12 5 (gear changed)');
  await player.tap('Reset');
  await player.sees('No rotation sets yet');
});

test('?sample leaves a log that has anything in it alone', async ({ player, page, given }) => {
  given.instrument('Mine');
  await player.restore(given);
  await page.goto('/?sample');
  await player.sees('No rotation sets yet');
});

test('a second tab is told why it cannot open', async ({ player, context }) => {
  await player.sees('No rotation sets yet');
  const second = await context.newPage();
  await second.goto('/');
  await expect(second.getByText('open in another tab')).toBeVisible();
});
