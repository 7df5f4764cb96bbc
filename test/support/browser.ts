import path from 'node:path';
import { expect as playwrightExpect } from '@playwright/test';
import axe from 'axe-core';
import { onTestFinished } from 'vitest';
import { launchChromium, leaveApp, newPhonePage, startPhoneIn } from './chromium';
import { plainImage } from './heavyInputs';

export const expect = playwrightExpect.configure({ timeout: 20_000 });

const { SCREENSHOT_DIR } = process.env;
const SCREENSHOT_SIZES = [
  { width: 320, height: 640 },
  { width: 390, height: 844 },
  { width: 768, height: 1024 },
];

const BLANK_TILE = await plainImage(1, 1).png().toBuffer();

/** A page does not live long enough to repay optimising its code on other threads. */
const V8_FLAGS = [
  '--no-opt --no-maglev --no-wasm-tier-up --no-wasm-dynamic-tiering',
  '--no-script-streaming --no-flush-bytecode --single-threaded-gc --min-semi-space-size=32',
];

// One for all the files of a worker. Playwright ends it with the process.
const browser = await launchChromium(`--js-flags=${V8_FLAGS.join(' ')}`);

async function seriousFaults(page) {
  if (await page.evaluate(() => !('axe' in window))) await page.evaluate(axe.source);
  const { violations } = await page.evaluate(() =>
    // A phone scrolls by touch and has no Tab key, so that one rule says nothing about it.
    (window as any).axe.run({
      resultTypes: ['violations'],
      rules: { 'scrollable-region-focusable': { enabled: false } },
    }),
  );
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map((node) => `${id}: ${node.html.slice(0, 200)} ${node.failureSummary}`),
    );
}

async function photograph(page, name: string) {
  const original = page.viewportSize();
  for (const size of SCREENSHOT_SIZES) {
    await page.setViewportSize(size);
    await page.waitForTimeout(400);
    await page.screenshot({ path: path.join(SCREENSHOT_DIR, `${name}.${size.width}.png`) });
  }
  await page.setViewportSize(original);
}

/** Checks what is on screen with axe-core and, when SCREENSHOT_DIR is set, saves it at three widths. */
const inspecting = (page) => async (name: string) => {
  if (SCREENSHOT_DIR) await photograph(page, name);
  expect(await seriousFaults(page), name).toEqual([]);
};

/** Drawing the map behind a screen would take longer than most tests' own work. */
const withBlankMap = (page) =>
  page.route('**/tiles/**/*.png', (route) => route.fulfill({ body: BLANK_TILE, contentType: 'image/png' }));

/** A page that has run the app before starts it in half the time, from the code that it compiled then. */
const wipedPages = [];

async function wipe(page) {
  for (const other of page.context().pages()) if (other !== page) await other.close();
  page.removeAllListeners('pageerror');
  await leaveApp(page);
  await page.unrouteAll({ behavior: 'ignoreErrors' });
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Storage.clearDataForOrigin', { origin: process.env.APP_URL, storageTypes: 'all' });
  await devTools.detach();
  wipedPages.push(page);
}

/**
 * Opens a phone for one test, which fails if the page throws. Its map is blank, unless `drawsMap`. A test that uses
 * `page.clock` must say `holdsClock`, since that cannot be undone.
 */
export async function openPhone(server, { drawsMap = !!SCREENSHOT_DIR, holdsClock, ...options }: any = {}) {
  const isReusable = !holdsClock && !options.zone;
  const page = (isReusable && wipedPages.pop()) || (await newPhonePage(browser, options.zone));
  if (!drawsMap) await withBlankMap(page);
  const phone = await startPhoneIn(page, server, options);
  onTestFinished(async ({ task }) => {
    const hasFailed = task.result?.state === 'fail';
    if (SCREENSHOT_DIR && hasFailed) {
      await page.screenshot({
        path: path.join(SCREENSHOT_DIR, `failed-${task.name.replace(/\W+/g, '-').slice(0, 40)}.png`),
      });
    }
    await (isReusable && !hasFailed ? wipe(page) : phone.close());
    expect(phone.errors).toEqual([]);
  });
  return { ...phone, inspect: inspecting(page) };
}

/** A plain browser page for one test, with no app in it. */
export async function openPage(contextOptions = {}) {
  const page = await browser.newPage({ viewport: SCREENSHOT_SIZES[1], ...contextOptions });
  onTestFinished(() => page.close());
  return { page, inspect: inspecting(page) };
}
