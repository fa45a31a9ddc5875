import { chromium } from '@playwright/test';
import { findChromium } from './chromium';
import { servePreview } from './servePreview';

/** Takes the README's pictures from the built preview and the sample log. */
async function takeScreenshots(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  const page = await browser.newPage({
    viewport: { width: 390, height: 800 },
    deviceScaleFactor: 1.5,
    locale: 'en-GB',
  });
  const tap = (name: string | RegExp): Promise<void> =>
    page.getByRole('button', { name, exact: true }).click();
  async function shoot(name: string): Promise<void> {
    await page.waitForTimeout(800);
    await page.screenshot({ path: `docs/screenshots/${name}.png` });
  }

  await page.clock.install({ time: new Date(2026, 10, 19, 18, 5) });
  await page.goto(`${await servePreview()}?sample`);
  await page.getByText('Dropping').waitFor();
  await shoot('home');
  await tap(/^V12 5,/);
  await shoot('reed');
  await tap(/^BD5,/);
  await shoot('gear');

  await page.emulateMedia({ colorScheme: 'dark' });
  await page.reload();
  await tap(/^Play V12/);
  await tap('Add note');
  await page.clock.fastForward('03:10');
  await page.getByRole('textbox').fill('Easy response above the break');
  await tap('Add note');
  await page.getByRole('textbox').waitFor({ state: 'hidden' });
  await page.clock.fastForward('20:55');
  await shoot('session');
  await browser.close();
}

void takeScreenshots();
