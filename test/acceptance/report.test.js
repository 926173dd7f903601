import {buildState, buildTake} from '../builders';
import {getDisplayedReportHtml} from '../displayedReport';
import {pressButton} from '../interactions';
import {renderApp} from '../renderApp';
import {getTakeRows} from '../reportHtml';

it('acceptance 6: the preview lists three takes with their track names, the circled one in bold', async () => {
  const takes = [1, 2, 3].map(take => buildTake({take, circled: take === 2}));
  const {fakes} = await renderApp({state: buildState({takes})});

  await pressButton('Generate PDF');

  const html = getDisplayedReportHtml(fakes);
  expect(getTakeRows(html)).toEqual([
    {text: '12 A 1 Boom Lav 1', isCircled: false},
    {text: '12 A 2 Boom Lav 1', isCircled: true},
    {text: '12 A 3 Boom Lav 1', isCircled: false},
  ]);
  expect(html).toContain('.circled { font-weight: 700; }');
});
