import {expect} from './test';

/** Presses Record memo and waits until the elapsed time is at least `seconds` (1 to 9). */
export async function recordForSeconds(app, seconds) {
  await app.pressButton('Record memo');
  await expect(app.page.getByRole('timer')).toHaveText(
    new RegExp(`^0:(0[${seconds}-9]|[1-5]\\d)$`),
  );
}
