import fs from 'node:fs';
import path from 'node:path';
import {chromium} from '@playwright/test';
import baseConfig from '../../../playwright.config';
import {getFeatureDirectory} from './paths';
import {renderPhoneRow} from './phoneRow';

const SCREENS_PER_SHEET = 5;

const readScreens = directory =>
  fs
    .readdirSync(directory)
    .map(fileName => path.basename(fileName, '.png'))
    .sort()
    .map(label => ({label, image: fs.readFileSync(path.join(directory, `${label}.png`))}));

const writeContactSheets = async (page, directory) => {
  const screens = readScreens(directory);
  for (let sheetNumber = 1; screens.length > 0; sheetNumber += 1) {
    const sheetScreens = screens.splice(0, SCREENS_PER_SHEET);
    await renderPhoneRow(page, sheetScreens, `${directory}-${sheetNumber}.png`);
  }
};

/** Writes `screenshots/<variant>/<feature>-<number>.png` for each feature that the run captured. */
export default class ContactSheetReporter {
  #directories = new Set();

  onTestEnd(scene) {
    this.#directories.add(getFeatureDirectory(scene.parent.project().name, scene.location.file));
  }

  async onEnd() {
    const browser = await chromium.launch(baseConfig.use.launchOptions);
    const page = await browser.newPage();
    for (const directory of [...this.#directories].filter(fs.existsSync)) {
      await writeContactSheets(page, directory);
    }
    await browser.close();
  }
}
