import {chromium} from '@playwright/test';
import {findChromium} from './chromium.js';

const POINTS_PER_INCH = 72;

/** Prints HTML in a Playwright page. `width` and `height` are in points. Resolves the bytes. */
export async function printPdf(page, {html, width, height}) {
  await page.setContent(html);
  return page.pdf({
    width: `${width / POINTS_PER_INCH}in`,
    height: `${height / POINTS_PER_INCH}in`,
  });
}

/** Opens a page that runs no script and has no network. */
export function openPrintPage(browser) {
  return browser.newPage({javaScriptEnabled: false, offline: true});
}

export function launchPrintBrowser() {
  return chromium.launch({executablePath: findChromium()});
}
