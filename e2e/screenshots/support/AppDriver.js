import path from 'node:path';
import {expect, test} from '@playwright/test';
import {i18n} from '~translations/i18n';
import {getSampleMediaPath} from '../../support/environment';
import {findInaccessibleControls} from './controlAudit';
import {Network} from './Network';
import {scrollOnePage, scrollToTop, waitForPaint} from './pageFunctions';
import {getFeatureDirectory} from './paths';

/** Operates the app in any language: each `key` is a translation key. */
export class AppDriver {
  constructor(page, language) {
    this.page = page;
    this.network = new Network(page);
    this.t = i18n.getFixedT(language);
  }

  /** Takes the last match, which is the one in a sheet if a sheet is open. */
  getControl(role, key, values) {
    return this.page.getByRole(role, {name: this.t(key, values), exact: true}).last();
  }

  getText(text) {
    return this.page.getByText(text).filter({visible: true}).first();
  }

  pressButton(key, values) {
    return this.getControl('button', key, values).click();
  }

  /** Presses the first card or button that contains `text`. */
  pressText(text) {
    return this.page.getByRole('button').filter({hasText: text}).first().click();
  }

  selectOption(key, values) {
    return this.getControl('radio', key, values).click();
  }

  openTab(routeName) {
    return this.getControl('tab', `tabs.${routeName}`).click();
  }

  goBack() {
    return this.pressButton('common.back');
  }

  async closeSheet() {
    await this.getControl('button', 'common.close').click({position: {x: 10, y: 10}});
    await this.getControl('button', 'common.close').waitFor({state: 'hidden'});
  }

  fillField(key, text) {
    return this.getControl('textbox', key).fill(text);
  }

  async pickPhotos(fileNames) {
    const fileChooserPromise = this.page.waitForEvent('filechooser');
    await this.pressButton('media.gallery');
    const fileChooser = await fileChooserPromise;
    await fileChooser.setFiles(fileNames.map(getSampleMediaPath));
    const total = fileNames.length;
    await this.getControl('button', 'media.photoPosition', {position: total, total}).waitFor();
  }

  waitForText(key, values) {
    return this.getText(this.t(key, values)).waitFor();
  }

  waitForToast(state = 'visible') {
    return this.page.getByRole('status').waitFor({state});
  }

  scrollToText(key) {
    return this.getText(this.t(key)).evaluate(element => element.scrollIntoView({block: 'center'}));
  }

  /** Resolves with a PNG buffer, taken once no request is pending. */
  async takeScreenshot(options) {
    // Rendering a response can start more requests, so the count is read on both sides of a paint.
    const countPendingRequests = async () => {
      const countBeforePaint = this.network.pendingRequestCount;
      await this.page.evaluate(waitForPaint);
      return countBeforePaint + this.network.pendingRequestCount;
    };
    await expect.poll(countPendingRequests, {intervals: [50]}).toBe(0);
    await this.page.evaluate(waitForPaint);
    return this.page.screenshot({animations: 'disabled', ...options});
  }

  /** Saves the screen as `<name>.png` and audits its controls. */
  async captureScreen(name) {
    const {project, file} = test.info();
    const directory = getFeatureDirectory(project.name, file);
    await this.takeScreenshot({path: path.join(directory, `${name}.png`)});
    const controls = await findInaccessibleControls(this.page);
    expect.soft(controls, `inaccessible controls in '${name}'`).toEqual([]);
  }

  /** Captures a scrolling screen from top to bottom, as `<name>-1.png`, `<name>-2.png` and so on. */
  async capturePages(name) {
    await this.page.evaluate(scrollToTop);
    let pageNumber = 0;
    do {
      pageNumber += 1;
      await this.captureScreen(`${name}-${pageNumber}`);
    } while (await this.page.evaluate(scrollOnePage));
  }
}
