import {createRequire} from 'node:module';
import {readFileSync} from 'node:fs';
import {expect} from 'vitest';

const AXE = readFileSync(createRequire(import.meta.url).resolve('axe-core/axe.min.js'), 'utf8');

/** The browser's own reports of refused requests and of being offline, which journeys cause on purpose. */
const EXPECTED_NOISE = /Failed to load resource|WebSocket connection to/;

/** One person's browser, driven as they would drive it: by the words on the screen. */
export class Phone {
  /** Console errors and uncaught exceptions. Any of them fails the journey. */
  faults = [];

  constructor(url, context, page) {
    Object.assign(this, {url, context, page});
    page.on('pageerror', error => this.faults.push(error.stack));
    page.on('console', message => {
      if (message.type() === 'error' && !EXPECTED_NOISE.test(message.text())) {
        this.faults.push(message.text());
      }
    });
  }

  /** Loads a screen by its link, such as `members`. */
  async visit(link) {
    await this.page.goto(`${this.url}/app/${link}`);
  }

  /** Works in either language. Someone without a company skips the choice of one unless told otherwise. */
  async signIn(email, {skip = true} = {}) {
    await this.page.locator('input[inputmode=email]').fill(email);
    await this.page.keyboard.press('Enter');
    await this.page.locator('input[inputmode=numeric]').fill('000000');
    await this.page.keyboard.press('Enter');
    const choice = this.control(/^(Skip|跳过)$/);
    await choice.or(this.page.locator('[role=navigation]')).first().waitFor({state: 'attached'});
    if (skip && (await choice.count())) {
      await choice.click();
    }
  }

  /** What is in front: the top sheet, else the screen. Screens underneath and a closed drawer are left out. */
  inFront(locator) {
    const covered = 'body:has([aria-modal=true]) *:not([aria-modal=true] *)';
    return locator
      .and(this.page.locator(`:not([aria-hidden=true] *):not(${covered})`))
      .filter({visible: true});
  }

  /** A button, tab, choice or switch. A string must be the whole name; rows are easier to match by RegExp. */
  control(name) {
    const roles = ['button', 'tab', 'radio', 'checkbox', 'switch'].map(role =>
      this.page.getByRole(role, {name, exact: true}),
    );
    return this.inFront(roles.reduce((all, one) => all.or(one))).and(
      this.page.locator(':not([role=navigation] *)'),
    );
  }

  /** The last match wins, which is the footer's where a screen repeats a word. */
  tap(name) {
    return this.control(name).last().click();
  }

  field(label) {
    return this.inFront(
      this.page.getByLabel(label, {exact: true}).and(this.page.locator('input, textarea')),
    );
  }

  /** Text, a time as `HH:mm`, or a slider's value. */
  fill(label, value) {
    return this.field(label).fill(String(value));
  }

  /** Opens a picked field by its label and taps an option or, in a calendar, a date such as /^Mon 1 Jun/. */
  async pick(label, option) {
    await this.tap(new RegExp(`^${label}: `));
    await this.tap(option);
  }

  /** Taps a button that opens the camera or a file chooser, and gives it a path or `{name, mimeType, buffer}`. */
  async attach(button, file) {
    const [chooser] = await Promise.all([this.page.waitForEvent('filechooser'), this.tap(button)]);
    await chooser.setFiles(file);
  }

  /** Goes to a drawer entry. */
  async menu(label) {
    if (this.page.viewportSize().width < 768) {
      await this.tap(/^(Open menu|打开菜单)$/);
    }
    await this.page.locator('[role=navigation]').getByText(label, {exact: true}).last().click();
  }

  text(words) {
    return this.inFront(this.page.getByText(words)).and(
      this.page.locator(':not([role=navigation] *)'),
    );
  }

  see(words) {
    return this.text(words).first().waitFor();
  }

  async seeNo(words) {
    await expect.poll(() => this.text(words).count()).toBe(0);
  }

  moveTo({lat, lng}, accuracy = 12) {
    return this.context.setGeolocation({latitude: lat, longitude: lng, accuracy});
  }

  /** Waits until the browser holds the app's files, so that it can be reloaded, and cuts the network. */
  async goOffline() {
    await this.page.waitForFunction(() => globalThis.navigator.serviceWorker.controller);
    await this.context.setOffline(true);
  }

  goOnline() {
    return this.context.setOffline(false);
  }

  /** Saves e2e/screenshots/<name>.png. */
  async shot(name) {
    await this.page.waitForTimeout(400);
    await this.page.screenshot({path: `e2e/screenshots/${name}.png`});
  }

  /** Serious accessibility findings, and text or controls that stick out sideways, on the screen in front. */
  async flaws() {
    await this.page.waitForTimeout(400);
    if (!(await this.page.evaluate('Boolean(window.axe)'))) {
      await this.page.evaluate(AXE);
    }
    return this.page.evaluate(async () => {
      const {axe, document, innerWidth, getComputedStyle} = globalThis;
      const hidden = '[aria-hidden=true]';
      // react-native-web takes the role from a sheet that another covers.
      const covered = '[aria-modal=true]:not([role=dialog])';
      const {violations} = await axe.run(
        {exclude: [hidden, covered]},
        {resultTypes: ['violations'], rules: {'scrollable-region-focusable': {enabled: false}}},
      );
      const scrollsSideways = element =>
        element &&
        (['auto', 'scroll'].includes(getComputedStyle(element).overflowX) ||
          scrollsSideways(element.parentElement));
      const stickingOut = [...document.querySelectorAll('[dir=auto], input, button')].filter(
        element =>
          !element.closest(hidden) &&
          element.getBoundingClientRect().right > innerWidth + 1 &&
          !scrollsSideways(element.parentElement),
      );
      return [
        ...violations
          .filter(({impact}) => impact === 'serious' || impact === 'critical')
          .flatMap(({id, nodes}) => nodes.map(node => `${id}: ${node.html.slice(0, 200)}`)),
        ...stickingOut.map(element => `sticks out: ${element.textContent}`),
      ];
    });
  }
}
