import {AxeBuilder} from '@axe-core/playwright';
import {expect} from '@playwright/test';
import {VIEWPORTS} from '../../test/viewports';

const SHEET_ANIMATION_MS = 350;

/** Operates the preview through accessibility roles and labels. */
export class AppDriver {
  /** Console messages that the test causes on purpose, such as a failed request. */
  expectedConsolePatterns = [];

  constructor(page) {
    this.page = page;
  }

  /** `state` is a `buildState` result. `faults` are on from the start. */
  async openApp({
    state,
    seed = state ? 'injected' : 'sample',
    faults = [],
  } = {}) {
    if (state) {
      await this.page.addInitScript(
        injectedState => Object.assign(window, {injectedState}),
        state,
      );
    }
    await this.page.goto(
      `/?${new URLSearchParams([['seed', seed], ...faults.map(id => ['fault', id])])}`,
    );
    await this.page.waitForFunction(() => window.preview);
  }

  /** Opens the Report tab of the first project of the `sample` or `long` seed. */
  async openSeedProject(options) {
    await this.openApp(options);
    await this.pressButton(/^Open Night Run/);
  }

  setFault(id, isOn = true) {
    return this.page.evaluate(
      args => window.preview.faults.setFault(...args),
      [id, isOn],
    );
  }

  /** An open sheet's control is last in the document. */
  getControl(role, name) {
    return this.page.getByRole(role, {name, exact: true}).last();
  }

  getField(label) {
    return this.getControl('textbox', label);
  }

  getText(text) {
    return this.page.getByText(text).filter({visible: true}).last();
  }

  pressControl(role, name) {
    return this.getControl(role, name).click();
  }

  pressButton(name) {
    return this.pressControl('button', name);
  }

  pressTab(name) {
    return this.pressControl('tab', name);
  }

  /** The click waits until no closing sheet covers the field. */
  async fillField(label, text) {
    await this.getField(label).click();
    await this.getField(label).fill(text);
  }

  /** On a tablet the editor stays beside the table. */
  async closeTakeEditor() {
    if (this.page.viewportSize().width < VIEWPORTS.tablet.width) {
      await this.pressButton('Back');
    }
  }

  /** Writes `screenshots/<width>x<height>/<name>.png`, and fails on a serious accessibility violation. */
  async captureScreen(name) {
    const {width, height} = this.page.viewportSize();
    await this.page.waitForTimeout(SHEET_ANIMATION_MS);
    await this.page.screenshot({
      path: `screenshots/${width}x${height}/${name}.png`,
    });

    const {violations} = await new AxeBuilder({page: this.page})
      .setLegacyMode()
      .analyze();
    const seriousViolations = violations
      .filter(({impact}) => ['serious', 'critical'].includes(impact))
      .map(
        ({id, nodes}) => `${id}: ${nodes[0].failureSummary} ${nodes[0].html}`,
      );
    expect.soft(seriousViolations, name).toEqual([]);
  }
}
