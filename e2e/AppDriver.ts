import type { Locator, Page } from '@playwright/test';
import type { Language } from '../src/domain/language';
import { getI18n } from '../src/locales/i18n';
import { checkAccessibility, saveScreenshot } from './inspectScreen';

/** Monday, 3 Shevat 5787, in the evening in New York. */
const DEFAULT_NOW = '2027-01-11T19:30:00-05:00';
const LONG_PRESS_MS = 800;
const SETTLE_MS = 800;

export interface AppOptions {
  language: Language;
  textScale: number;
  /** Where `app.inspect` saves screenshots. Without it, `app.inspect` runs the accessibility checks. */
  screenshotDirectory: string | undefined;
}

/** Drives the browser preview by touch, through roles and accessible names. */
export class AppDriver {
  readonly t;
  readonly language;

  constructor(
    readonly page: Page,
    private readonly options: AppOptions,
  ) {
    this.language = options.language;
    this.t = getI18n(options.language).t;
  }

  async open({ scenario = 'sample', now = DEFAULT_NOW } = {}) {
    await this.page.clock.install({ time: now });
    await this.page.goto(`/?scenario=${scenario}&language=${this.language}`);
    await this.waitForLaunch();
  }

  /** Reloads the page once pending writes have had time to finish. */
  async restart() {
    await this.page.waitForTimeout(500);
    await this.page.reload();
    await this.waitForLaunch();
  }

  /** Finds a control by its exact name. A list row, whose name is "title, subtitle", is also found by its title. */
  find(name: string | RegExp, role: Parameters<Page['getByRole']>[0] = 'button') {
    const control = this.page.getByRole(role, { name, exact: true });
    if (role !== 'button' || typeof name !== 'string') return control;
    const title = this.page.getByText(name, { exact: true });
    return control.or(this.page.getByRole(role, { name: `${name}, ` }).filter({ has: title }));
  }

  /** Finds visible text. Screens under the current one stay in the page, hidden. */
  findText(text: string | RegExp) {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  tap(name: string | RegExp, role: Parameters<Page['getByRole']>[0] = 'button') {
    return this.find(name, role).tap();
  }

  fill(label: string, text: string) {
    return this.find(label, 'textbox').fill(text);
  }

  /** Touches `source`, waits `holdMs`, moves the finger vertically by `distance`, and lifts it. */
  async touchAndDrag(source: Locator, distance: number, holdMs = LONG_PRESS_MS) {
    // A sortable list ignores a touch that starts before it has measured its rows, in the first frames of a screen.
    await this.page.waitForTimeout(SETTLE_MS);
    await source.tap({ trial: true });
    const { x, y, width, height } = await source.boundingBox();
    const session = await this.page.context().newCDPSession(this.page);
    const sendTouch = (type, offset) =>
      session.send('Input.dispatchTouchEvent', {
        type,
        touchPoints: [{ x: x + width / 2, y: y + height / 2 + offset }],
      });
    const touchStarted = sendTouch('touchStart', 0);
    // A swipe does not wait for the acknowledgement, because a slow one would turn it into a long press.
    if (holdMs > 0) await touchStarted.then(() => this.page.waitForTimeout(holdMs));
    for (let step = 1; step <= 10 && distance !== 0; step++) {
      await sendTouch('touchMove', (distance * step) / 10);
      await this.page.waitForTimeout(50);
    }
    // Unlike a phone, Chromium follows a stationary hold with a click, which lands on the screen that the hold opened.
    const type = distance === 0 ? 'touchCancel' : 'touchEnd';
    await session.send('Input.dispatchTouchEvent', { type, touchPoints: [] });
    await this.page.waitForTimeout(SETTLE_MS);
  }

  longPress(target: Locator) {
    return this.touchAndDrag(target, 0);
  }

  /** Taps buttons of the dev panel, such as `+1 day`, `Offline` or `Background for 61 s`. */
  async tapDevControls(...labels: string[]) {
    await this.page.keyboard.press('Alt+Shift+D');
    const panel = this.page.getByTestId('dev-panel');
    for (const label of [...labels, 'Close panel']) await panel.getByText(label, { exact: true }).tap();
  }

  /** Saves a screenshot of the current state or, in the accessibility project, checks it. */
  async inspect(name: string) {
    await this.page.waitForTimeout(SETTLE_MS);
    const { screenshotDirectory, textScale } = this.options;
    if (screenshotDirectory) await saveScreenshot(this.page, `${screenshotDirectory}/${name}.png`, textScale);
    else await checkAccessibility(this.page, name);
  }

  /** Scrolls the screen so that `target` is at its top, as far as it can. */
  scrollTo(target: Locator) {
    return target.evaluate((element) => element.scrollIntoView({ block: 'start' }));
  }

  private waitForLaunch() {
    return this.page.getByRole('heading').first().waitFor({ timeout: 60_000 });
  }
}
