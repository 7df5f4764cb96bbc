import { existsSync } from 'node:fs';
import path from 'node:path';
import { chromium, type Browser, type Page } from '@playwright/test';

/** The headless shell comes first, since the full browser builds a window's interface for each phone. */
const NAMES = ['chromium-headless-shell', 'chromium', 'chromium-browser', 'google-chrome'];

export function chromiumOptions(...moreArgs: string[]) {
  const folders = (process.env.PATH ?? '').split(path.delimiter);
  const onPath = NAMES.flatMap((name) => folders.map((folder) => path.join(folder, name)));
  const executablePath = process.env.CHROMIUM_PATH ?? onPath.find(existsSync);
  if (!executablePath) throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.');
  return { executablePath, args: ['--disable-gpu', '--disable-quic', ...moreArgs] };
}

export const launchChromium = (...args: string[]) => chromium.launch(chromiumOptions(...args));

/** A page with a browser context of its own, which holds one phone's storage. */
export async function newPhonePage(browser: Browser, zone = 'Europe/Paris') {
  const context = await browser.newContext({ timezoneId: zone, reducedMotion: 'reduce' });
  context.setDefaultTimeout(30_000);
  return context.newPage();
}

/** A page of the app's origin in which nothing runs. */
export const leaveApp = (page: Page) => page.goto(`${process.env.APP_URL}/nothing`);

/** `as` is the account that is signed in, `now` sets the clock, and the other options are the pretend phone's state. */
export async function startPhoneIn(
  page: Page,
  server,
  { as, now, width = 390, height = 844, ...state }: any,
) {
  await page.setViewportSize({ width, height });
  await leaveApp(page);
  await page.evaluate(
    (initial) => localStorage.setItem('licol.phone', initial),
    JSON.stringify({
      ...state,
      ...(as && { secrets: { session: JSON.stringify(as.session) } }),
      ...(now && { clockOffset: new Date(now).getTime() - Date.now() }),
    }),
  );
  const errors: string[] = [];
  page.on('pageerror', (error) => errors.push(error.stack ?? error.message));
  const ready = () => page.waitForFunction(() => window.licol?.navigation.isReady());
  const shown = { visible: true };
  const byRole = (role) => (name: string | RegExp) => page.getByRole(role, { name, exact: true });

  await page.goto(`${process.env.APP_URL}/?serverPort=${server.port}`, { timeout: 170_000 });
  await ready().catch((error) => Promise.reject(new Error(`The app did not start: ${errors[0] ?? error}`)));

  return {
    page,
    errors,
    button: byRole('button'),
    tab: byRole('tab'),
    radio: byRole('radio'),
    checkbox: byRole('checkbox'),
    toggle: byRole('switch'),
    field: (label: string) => page.getByLabel(label, { exact: true }).filter(shown),
    text: (text: string | RegExp) => page.getByText(text).filter(shown).first(),
    /** The pretend phone's state: `fired`, `scheduled`, `handedOver` and the rest. */
    state: () => page.evaluate(() => window.licol.phone.getState()),
    set: (changes: object) => page.evaluate((each) => window.licol.phone.setState(each), changes),
    /** Calls one of the stand-ins' controls, as in `control('advanceClock', HOUR)`. */
    control: (name: string, ...args: unknown[]) =>
      page.evaluate(([key, values]: any) => window.licol[key](...values), [name, args]),
    goTo: (screen: string, params?: object) =>
      page.evaluate(
        ([name, props]: any) => window.licol.navigation.navigate(name, props, { pop: true }),
        [screen, params],
      ),
    /** Answers the file picker that `open` brings up. */
    async pickFile(open: () => Promise<unknown>, file: { name: string; mimeType: string; buffer: Buffer }) {
      const [chooser] = await Promise.all([page.waitForEvent('filechooser'), open()]);
      await chooser.setFiles(file);
    },
    /** Kills the app and opens it again. */
    reopen: () => page.reload().then(ready),
    close: () => page.context().close(),
  };
}

/** Opens the app as a phone that has never run it. */
export const openPhoneIn = async (browser: Browser, server, options: any = {}) =>
  startPhoneIn(await newPhonePage(browser, options.zone), server, options);
