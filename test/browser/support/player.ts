import { test as base, expect } from '@playwright/test';
import { strFromU8, unzipSync } from 'fflate';
import { readFileSync } from 'node:fs';
import { backupZip } from '../../../dev/logs/backupZip';
import { LogBuilder } from '../../../dev/logs/LogBuilder';

export { expect };

const TODAY = new Date('2027-01-07T18:00:00Z');

/** Uses the app as a player does: by the names of controls and the text on screen. */
export function playerAt(page) {
  const control = (name, role = 'button') => page.getByRole(role, { name, exact: true });
  // Another tab, or a screen under a dialog, is drawn but covered.
  const uncovered = page.locator(':not([aria-hidden=true] *)').filter({ visible: true });
  const text = (words) => page.getByText(words, { exact: true }).and(uncovered);
  const player = {
    page,
    control,
    text,
    tap: (name) => control(name).click(),
    tab: (name) => control(name, 'tab').click(),
    choose: (name) => control(name, 'radio').click(),
    tick: (name) => control(name, 'checkbox').click(),
    fill: (name, value) => control(name, 'textbox').fill(value),
    sees: (words) => expect(text(words).first()).toBeVisible(),
    seesNo: (words) => expect(text(words)).toHaveCount(0),
    seesControl: (name, role = 'button') => expect(control(name, role).first()).toBeVisible(),
    seesFigure: (name) => player.seesControl(name, 'group'),
    wait: (seconds) => page.clock.fastForward(seconds * 1000),

    async taps(...names) {
      for (const name of names) await player.tap(name);
    },
    menu: (item) => player.taps(/^More options/, item),

    async pick(field, option) {
      await player.tap(new RegExp(`^${field}:`));
      await player.choose(new RegExp(`^${option}(,|$)`));
    },

    /** Ends the live session after ten minutes, and rates it. */
    async finish(rating) {
      await player.seesControl('End');
      await player.wait(600);
      await player.tap('End');
      await player.choose(String(rating));
      await player.tap('Save');
      await player.seesControl('Rotations', 'heading');
    },

    async open(tab, name) {
      await player.tab(tab);
      await player.tap(new RegExp(`^${name},`));
    },

    async drag(name, ontoName) {
      await page.getByTestId(`drag ${name}`).hover();
      const { x, y, height } = await page.getByTestId(`drag ${ontoName}`).boundingBox();
      await page.mouse.down();
      await page.waitForTimeout(300);
      await page.mouse.move(x + 24, y + height * 0.75, { steps: 30 });
      await page.mouse.up();
    },

    async offerBackup(bytes) {
      await player.tab('Settings');
      const choosing = page.waitForEvent('filechooser');
      await player.tap(/^Restore backup/);
      await (
        await choosing
      ).setFiles({ name: 'backup.zip', mimeType: 'application/zip', buffer: Buffer.from(bytes) });
    },

    async restore(backup) {
      await player.offerBackup(backup instanceof LogBuilder ? backupZip(backup.log) : backup);
      await player.tap('Replace all data');
      await player.sees('Backup restored');
      await player.tab('Rotations');
    },

    async export() {
      await player.tab('Settings');
      const downloading = page.waitForEvent('download');
      await player.tap(/^Export backup/);
      const download = await downloading;
      const bytes = readFileSync(await download.path());
      const files = unzipSync(bytes);
      const log = { ...JSON.parse(strFromU8(files['data.json'])), exportedAt: undefined };
      const audio = log.recordings.map(({ fileName }) => files[`audio/${fileName}`]);
      return { name: download.suggestedFilename(), bytes, log, audio };
    },
  };
  return player;
}

export const test = base.extend({
  /** Records that a test wants to start from; `player.restore(given)` brings them in. */
  given: ({}, use) => use(new LogBuilder(new Date('2027-01-02T09:00:00Z'))),

  // Every test also proves acceptance check 12, and that the console stays free of errors.
  async player({ page, context, baseURL }, use) {
    const problems = [];
    page.on('console', (message) => message.type() === 'error' && problems.push(message.text()));
    page.on('pageerror', (error) => problems.push(error.message));
    context.on('request', (request) => {
      const isOwnFile =
        request
          .url()
          .replace(/^blob:/, '')
          .startsWith(baseURL) && request.method() === 'GET';
      if (!isOwnFile) problems.push(`Requested ${request.url()}`);
    });

    await page.clock.install({ time: TODAY });
    await page.goto('/');
    await use(playerAt(page));
    expect(problems).toEqual([]);
  },
});
