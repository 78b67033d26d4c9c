import {goTo, inspect, loaded, onEachTab} from './tour';

/** These only move about, or leave for another app. */
const NEVER_PRESSED =
  /^(Back|Open menu|Previous|Next|Call|Message|Email|返回|打开菜单|上一个|下一个|电话|短信|邮件)$/;
/** Requests that change nothing, though they are not GETs. */
const HARMLESS = /\/(auth|preview|copies)\b/;

/**
 * Runs in the page: presses the first button in front that is unlike those in `tried`, and returns
 * what it is like. Rows and dates are alike when they are styled alike.
 */
async function pressAnother({tried, never}) {
  const {document, requestAnimationFrame} = globalThis;
  const sheet = [...document.querySelectorAll('[aria-modal=true]')].at(-1);
  const likenessOf = button =>
    /^\D+$/.exec(button.ariaLabel?.split(': ')[0] ?? '')?.[0] ?? button.className;
  const button = [
    ...(sheet ?? document).querySelectorAll(sheet ? '[aria-haspopup]' : 'button'),
  ].find(
    one =>
      one.checkVisibility() &&
      !one.disabled &&
      !one.closest('[aria-hidden=true], [role=navigation], [role=alert]') &&
      !new RegExp(never).test(one.ariaLabel) &&
      !tried.includes(likenessOf(one)),
  );
  const likeness = button && likenessOf(button);
  button?.click();
  await new Promise(resolve => requestAnimationFrame(() => setTimeout(resolve, 30)));
  return likeness;
}

/** Finds sheets by pressing every kind of button, with writes cut off so that the data stays as it is. */
export class SheetHunt {
  /** `seen` gathers the words of the sheets that were inspected, and hunts may share it. */
  constructor(phone, seen) {
    Object.assign(this, {phone, seen});
  }

  async visit(look, stops) {
    const {phone} = this;
    const {page} = phone;
    page.on('filechooser', chooser => chooser.element().dispatchEvent('cancel'));
    await page.route('**', route => {
      const request = route.request();
      return request.method() === 'GET' || HARMLESS.test(request.url())
        ? route.continue()
        : route.abort();
    });
    const faults = [];
    for (const [name, link] of stops) {
      await goTo(phone, link);
      const found = await onEachTab(phone, `${look}-${name}`, (label, chooseTab) =>
        this.pressAll(label, () => goTo(phone, link).then(chooseTab)),
      );
      faults.push(...found);
    }
    return faults;
  }

  async pressAll(label, comeBack) {
    const {page} = this.phone;
    const faults = [];
    const tried = [];
    await loaded(this.phone, label);
    const path = () => new URL(page.url()).pathname;
    const start = path();
    const depth = await this.depth();
    for (;;) {
      const likeness = await page.evaluate(pressAnother, {tried, never: NEVER_PRESSED.source});
      if (!likeness) {
        return [...faults, ...this.phone.faults.splice(0).map(fault => `${label}: ${fault}`)];
      }
      tried.push(likeness);
      await page.locator('button[aria-busy=true]').first().waitFor({state: 'detached'});
      if ((await this.depth()) > depth) {
        faults.push(...(await this.lookAtSheet(label, depth)));
      }
      if (path() !== start) {
        await comeBack();
      }
    }
  }

  depth() {
    return this.phone.page.locator('[aria-modal=true]').count();
  }

  /** Inspects the top sheet and its own pickers, unless its like was seen, and closes it. */
  async lookAtSheet(label, depthBefore) {
    const sheet = this.phone.page.locator('[aria-modal=true]').nth(depthBefore);
    const title = await sheet.getAttribute('aria-label');
    // Calendars, clocks and lists of colleagues come again and again under other titles.
    const body = (await sheet.textContent()).replace(title, '').replace(/\P{L}/gu, '');
    const faults = [];
    if (!this.seen.has(body)) {
      this.seen.add(body);
      const name = `${label}-${title.replace(/[^\p{L}]+/gu, '_').slice(0, 30)}`;
      faults.push(...(await inspect(this.phone, name)), ...(await this.pressAll(label)));
    }
    await sheet.getByLabel(/^(Close|关闭)$/).dispatchEvent('click');
    await sheet.waitFor({state: 'detached'});
    return faults;
  }
}
