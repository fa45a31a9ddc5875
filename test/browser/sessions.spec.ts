import { expect, test } from './support/player';

test.describe('during a session', () => {
  test.beforeEach(async ({ player, given }) => {
    given.set('Orchestra', [given.reed('A'), given.reed('B')]);
    await player.restore(given);
    await player.tap('Play A');
    await player.seesControl('End');
  });

  test('the player can step away, and a half-typed note is saved by End', async ({ player }) => {
    await player.tap('Add note');
    await player.fill('Note', 'Half a thought');
    await player.tap('Minimise');
    await player.seesNo('Start session');
    await player.open('Reeds', 'A');
    await player.menu('Retire');
    await player.sees('End the session first');
    await player.taps('Back', /^Playing A/);
    await player.finish(7);
    expect((await player.export()).log.sessionNotes).toMatchObject([{ text: 'Half a thought' }]);
  });

  test('one under 10 seconds can be discarded, and names its note', async ({ player, page }) => {
    await page.clock.setFixedTime('2027-01-07T18:00:09Z');
    await player.tap('Add note');
    await player.fill('Note', 'Oops');
    await player.tap('End');
    await player.sees('Discard this session?');
    await player.sees(/1 note/);
    await player.tap('Discard');
    await player.sees('Next: A');
    expect((await player.export()).log.sessions).toEqual([]);
  });

  test('a rating missed by a restart is offered once', async ({ player, page }) => {
    await player.wait(60);
    await player.tap('End');
    await player.sees('How was A?');
    await page.reload();
    await player.sees('How was A?');
    await page.reload();
    await player.sees('Next: B');
  });

  test('leaving Rate Session asks first, and keeps the session unrated', async ({
    player,
    page,
  }) => {
    await player.wait(60);
    await player.tap('End');
    await player.choose('9');
    await player.taps('Close', 'Discard');
    await player.sees('Next: B');
    await page.reload();
    await player.seesControl('A, not rated yet');
  });

  test('a timer left for 16 hours is saved as 40 minutes', async ({ player }) => {
    await player.wait(16 * 3600);
    await player.tap('End');
    await player.sees(/The timer ran for 16 h/);
    await player.fill('Length in minutes', '40');
    await player.fill('Closing note', 'Forgot the timer');
    await player.tap('Save');
    const { sessions, sessionNotes } = (await player.export()).log;
    expect(sessions).toMatchObject([{ durationSec: 2400, endedAt: sessionNotes[0].at }]);
  });

  test('a tick changes nothing but the timer', async ({ player, page }) => {
    await page.reload();
    await player.seesControl('End');
    const changed = await page.evaluate(async () => {
      const pause = (ms) => new Promise((resolve) => setTimeout(resolve, ms));
      const roles = new Set();
      await pause(1500);
      new MutationObserver((changes) =>
        changes.forEach(({ target }) =>
          roles.add((target instanceof Element ? target : target.parentElement).role),
        ),
      ).observe(document.body, {
        subtree: true,
        childList: true,
        attributes: true,
        characterData: true,
      });
      await pause(2500);
      return [...roles];
    });
    expect(changed).toEqual(['timer']);
  });
});

test('a double tap never makes two of anything, nor lands on the next screen', async ({
  player,
  page,
  given,
}) => {
  const steps = ['Soak', 'Low', 'High'].map((title) => ({ title }));
  given.cycle('Slowly', steps);
  await player.restore(given);

  async function doubleTap(name) {
    await player.tap(name);
    await page.mouse.down();
    await page.mouse.up();
  }
  async function slowDoubleTap(name, outcome) {
    // With the clock held, the second tap is sure to come after the screen has changed.
    await player.control(name).hover();
    await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 60_000);
    await player.tap(name);
    await expect(async () => {
      await page.clock.runFor(16);
      expect(await player.text(outcome).count()).toBe(1);
    }).toPass();
    await page.mouse.down();
    await page.mouse.up();
    await page.clock.resume();
    await page.waitForTimeout(300);
    await player.sees(outcome);
  }

  await player.tab('Reeds');
  await player.tap('Add reed');
  await player.fill('Label', 'A 1');
  await player.choose('Slowly');
  await doubleTap('Save');
  await slowDoubleTap('Mark step done', 'Break-in step 2 of 3');
  await player.tap('Play this reed');
  await player.seesControl(/^Reed: A 1/);
  await slowDoubleTap('Start', 'End');
  await slowDoubleTap('Record', 'Stop recording');
  await slowDoubleTap('Stop recording', 'Record');
  await slowDoubleTap('End', 'How was A 1?');
  await player.fill('Closing note', 'Once');
  await doubleTap('Save');

  expect((await player.export()).log).toMatchObject({
    reeds: [{ breakInStepIndex: 1 }],
    sessions: [{ state: 'ended' }],
    sessionNotes: [{ text: 'Once' }],
    recordings: [{}],
  });
});

test('a past session’s notes, reed and length are corrected, and it is deleted', async ({
  player,
  given,
}) => {
  given.note(given.session(given.reed('A'), { rating: 4 }), 'Stufy');
  given.reed('B');
  await player.restore(given);
  await player.open('Reeds', 'A');
  await player.taps(/rated 4$/, /^More options for Closing note/, 'Edit note');
  await player.fill('Note', 'Stuffy');
  await player.taps('Save', 'Edit');
  await player.pick('Reed', 'B');
  await player.fill('Length in minutes', '80');
  await player.tap('Save');

  await player.seesFigure('Length: 1 h 20 min');
  await player.seesControl('Reed: B');
  await player.sees('Closing note at 10:20');
  await player.sees('Stuffy');
  await player.taps('More options for This session', 'Delete session', 'Delete');
  await player.sees('No sessions yet');
  await player.tap('Back');
  await player.seesControl(/^B, No ratings/);
});

test('a session across a daylight-saving change keeps its times when its rating is edited', async ({
  player,
  given,
}) => {
  given.time = new Date('2026-10-25T00:40:10.500Z');
  const session = given.session(given.reed('A'), { rating: 5, durationSec: 2417 });
  await player.restore(given);
  await player.open('Reeds', 'A');
  await player.taps(/rated 5$/, 'Edit');
  await player.choose('9');
  await player.tap('Save');
  await player.seesFigure('Rating: 9');
  await player.sees('Started 1:40');
  await player.taps('Back', 'Back');
  expect((await player.export()).log.sessions).toEqual([{ ...session, rating: 9 }]);
});

test('saving a session that has no set shows a confirmation', async ({ player, given }) => {
  given.reed('A');
  await player.restore(given);
  await player.taps('Start session', 'Start');
  await player.finish(8);
  await player.sees('Session saved under A');
});
