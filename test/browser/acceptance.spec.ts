import { expect, playerAt, test } from './support/player';

test('1. a fresh install shows each tab’s empty state, and no sign-in', async ({ player }) => {
  const emptyStates = {
    Rotations: 'No rotation sets yet',
    Reeds: 'Add your first reed',
    Gear: 'No gear yet',
    Settings: /works offline/,
  };
  for (const [tab, words] of Object.entries(emptyStates)) {
    await player.tab(tab);
    await player.sees(words);
    await player.seesNo(/sign.?in|log.?in/i);
  }
});

test('2. a reed rated 8, 8 shows 8.0 and no last 3', async ({ player, given }) => {
  given.set('Orchestra', [given.reed('A')]);
  await player.restore(given);
  for (const rating of [8, 8]) {
    await player.tap('Play A');
    await player.finish(rating);
  }
  await player.open('Reeds', 'A');
  await player.seesFigure('Average of 2: 8.0');
  await player.seesNo(/Last 3/);
});

test('3. seven 9s, then 6, 6, 5 show 8.0, 5.7 and the badge', async ({ player, given }) => {
  given.ratings(given.reed('A'), [9, 9, 9, 9, 9, 9, 9, 6, null, 6, 5]);
  await player.restore(given);
  await player.open('Reeds', 'A');
  await player.seesFigure('Average of 10: 8.0');
  await player.seesFigure('Last 3: 5.7');
  await player.seesFigure('Gap: −2.3');
  await player.sees('Dropping');
  await player.seesControl(/^Chart of 10 ratings.*9, 6, 6, 5$/, 'img');
});

test.describe('with a set of A, B and C, last played on B', () => {
  test.beforeEach(async ({ player, given }) => {
    const reeds = ['A', 'B', 'C'].map((label) => given.reed(label));
    given.session(reeds[1], { setId: given.set('Orchestra', reeds) });
    await player.restore(given);
    await player.tap('Start session');
    await player.seesControl(/^Reed: C, Suggested, after B/);
  });

  test('4. C is preselected, and A comes after it', async ({ player }) => {
    await player.tap('Start');
    await player.finish(7);
    await player.sees('Next: A');
  });

  test('5. picking A stores A, and B comes next', async ({ player }) => {
    await player.pick('Reed', 'A');
    await player.seesControl(/^Reed: A/);
    await player.tap('Start');
    await player.finish(7);
    await player.sees('Next: B');
    await player.seesControl('A, average 7.0 of 1 rating');
    await player.seesControl('C, not rated yet');
  });

  test('6. two minutes away from the app count as two minutes', async ({ player, page }) => {
    await player.tap('Start');
    await player.seesControl('End');
    await page.goto('about:blank');
    await player.wait(120);
    await page.goto('/');
    await expect(page.getByRole('timer')).toHaveText(/^02:/);
    await player.taps('End', 'Skip rating');
    const { durationSec } = (await player.export()).log.sessions.at(-1);
    expect(durationSec).toBeGreaterThanOrEqual(120);
    expect(durationSec).toBeLessThan(150);
  });

  test('7. Session Detail shows the note, the time and the rating', async ({ player }) => {
    await player.taps('Start', 'Add note');
    await player.fill('Note', 'Easy <b>above</b> the break');
    await player.tap('Add note');
    await expect(player.control('Note', 'textbox')).toBeHidden();
    await player.finish(7);
    await player.open('Reeds', 'C');
    await player.tap(/rated 7$/);
    await player.sees('Easy <b>above</b> the break');
    await player.sees(/^Started 18:0\d · Orchestra$/);
    await player.seesFigure('Length: 10 min');
    await player.seesFigure('Rating: 7');
  });

  test('8. a refused microphone is explained, and the timer runs on', async ({
    player,
    page,
    context,
  }) => {
    await context.clearPermissions();
    await context.grantPermissions([]);
    await player.taps('Start', 'Record');
    await player.sees('Microphone access is off; enable it in system settings to record');
    await player.seesControl('Open settings');
    await player.wait(180);
    await expect(page.getByRole('timer')).toHaveText(/^03:/);
  });

  test('11. records and audio survive export, reinstall and restore', async ({
    player,
    page,
    browser,
  }) => {
    await player.tap('Start');
    for (const take of [1, 2]) {
      await player.tap('Record');
      await player.seesControl('Stop recording');
      await page.waitForTimeout(2000);
      await player.tap('Stop recording');
      await expect(player.control(/^Play Recording/)).toHaveCount(take);
    }
    await player.finish(9);
    await page.reload();
    const original = await player.export();
    expect(original.name).toMatch(/^reed-backup-20270107-181\d\.zip$/);
    expect(original.audio.map(({ length }) => length > 500)).toEqual([true, true]);

    const newProfile = await browser.newContext();
    const reinstalled = playerAt(await newProfile.newPage());
    await reinstalled.page.goto('/');
    await reinstalled.sees('No rotation sets yet');
    await reinstalled.restore(original.bytes);
    const { log, audio } = await reinstalled.export();
    expect({ log, audio }).toEqual({ log: original.log, audio: original.audio });

    await reinstalled.open('Reeds', 'C');
    const stopped = reinstalled.control(/^Play Recording/);
    for (const index of [0, 1]) {
      await stopped.nth(index).click();
      await reinstalled.seesControl(/^Pause Recording/);
      await expect(stopped).toHaveCount(2);
      expect(await reinstalled.text(/cannot be played/).count()).toBe(0);
    }
    await newProfile.close();
  });

  test('12. everything works with the network off', async ({ player, context }) => {
    await context.setOffline(true);
    await player.taps('Start', 'Record');
    await player.seesControl('Stop recording');
    await player.finish(8);
    await player.restore((await player.export()).bytes);
    await player.tab('Gear');
    await player.open('Reeds', 'C');
    await player.seesControl(/^Chart of 1 rating/, 'img');
    await player.seesControl(/^Play Recording · 10:0/);
  });
});

test('9. three steps done make a new reed active', async ({ player }) => {
  await player.open('Settings', 'Break-in cycles');
  await player.tap('New cycle');
  await player.fill('Name', 'Three days');
  for (const title of ['Soak', 'Low notes', 'Full range']) {
    await player.tap('Add step');
    await player.fill('Title', title);
    await player.fill('Target minutes', '5');
    await player.tap('Done');
  }
  await player.tap('Save');
  await player.seesControl('Three days, 3 steps');
  await player.tap('Back');
  await player.tab('Reeds');
  await player.tap('Add reed');
  await player.fill('Label', 'A');
  await player.choose('Three days');
  await player.tap('Save');
  await player.sees('Breaking in');

  await player.taps('Mark step done', 'Play this reed', 'Start');
  await player.seesControl('End');
  await player.sees('Break-in step 2 of 3 · Target 5 min');
  await player.wait(300);
  await player.tap('End');
  await player.tick(/^Completed break-in step 2/);
  await player.tap('Save');

  await player.open('Reeds', 'A');
  await player.sees('Full range');
  await player.tap('Mark step done');
  await player.sees('Active · 5 min played');
});

test('10. a retired reed leaves both its sets and keeps its history', async ({ player, given }) => {
  const [a, b] = [given.reed('A'), given.reed('B')];
  given.set('Orchestra', [a, b]);
  given.set('Quintet', [a]);
  given.ratings(a, [6]);
  await player.restore(given);
  await player.open('Reeds', 'A');
  await player.menu('Retire');
  await player.tap('Back');

  await player.tab('Rotations');
  await player.seesControl('Orchestra, 1 reed');
  await player.seesControl('Quintet, 0 reeds');
  await player.sees('Add reeds to this set');
  await player.tab('Reeds');
  await player.choose('Retired');
  await player.tap(/^A, Retired/);
  await player.seesControl(/rated 6$/);
  await player.seesNo('Play this reed');
});
