import AxeBuilder from '@axe-core/playwright';
import { expect, test } from './support/player';
import { TOURS } from './support/tour';

/** Runs in the page. Finds text that spills out of its box, and controls too small for a thumb. */
function findLayoutFaults() {
  const faults = [];
  for (const element of document.querySelectorAll(
    ':is(div, h1)[dir=auto], [role=button], [role=radio], [role=checkbox], [role=tab]',
  )) {
    if (!element.checkVisibility() || element.closest('[aria-hidden=true], [role=img]')) continue;
    const box = element.getBoundingClientRect();
    const frame = element.parentElement.getBoundingClientRect();
    const name = (element.ariaLabel ?? element.textContent).slice(0, 40);
    let scroller = element;
    while (scroller && getComputedStyle(scroller).overflowX !== 'auto')
      scroller = scroller.parentElement;

    if (!scroller && (box.left < 0 || box.right > innerWidth)) faults.push(`Off screen: ${name}`);
    if (box.right > frame.right + 1 || element.scrollWidth > element.clientWidth + 1)
      faults.push(`Spills: ${name}`);
    if (element.dir !== 'auto' && Math.min(box.width, box.height) < 48)
      faults.push(`Too small: ${name}`);
  }
  return faults;
}

for (const width of [320, 430]) {
  for (const colorScheme of ['light', 'dark']) {
    test.describe(`${width} wide, ${colorScheme}`, () => {
      test.use({ viewport: { width, height: width * 2 }, colorScheme });

      for (const [tour, stops] of Object.entries(TOURS)) {
        test(`${tour}: every screen fits and is accessible`, async ({ player, page, given }) => {
          test.slow();
          for (const [index, [name, route, landmark]] of stops.entries()) {
            for (const step of route)
              await (typeof step === 'function' ? step(player, given) : player.tap(step));
            await player.sees(landmark);

            const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
            const serious = violations
              .filter(({ impact }) => impact === 'serious' || impact === 'critical')
              .map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
            expect.soft([...serious, ...(await page.evaluate(findLayoutFaults))], name).toEqual([]);
            await page.screenshot({
              path: `test-results/screens/${width}-${colorScheme}/${tour}-${String(index).padStart(2, '0')} ${name}.png`,
            });
          }
        });
      }
    });
  }
}
