import {buildDay, buildProject, buildTake} from '../../../test/builders';
import {
  getMailAddressError,
  getReportMailBody,
  getReportSubject,
} from './reportMail';

it('keeps the subject on one line', () => {
  const project = buildProject({name: 'Night\r\nRun'});
  expect(getReportSubject({project, day: buildDay()})).toBe(
    'Sound report: Night Run, Day 1, 2027-01-09',
  );
});

it('summarizes the day and signs with the mixer profile', () => {
  const body = getReportMailBody({
    project: buildProject(),
    day: buildDay({roll: 'SR001', location: 'Garage'}),
    takes: [buildTake({circled: true}), buildTake({wild: true}), buildTake()],
    settings: {mixerName: 'Sam Whitlock', mixerPhone: '555 0100'},
  });
  expect(body.split('\n')).toEqual([
    'Attached is the sound report for Night Run, Day 1 (Saturday 9 January 2027).',
    '',
    '3 takes · 1 circled · 1 wild track',
    'Roll: SR001',
    'Location: Garage',
    '',
    'Sam Whitlock',
    '555 0100',
  ]);
});

it('omits empty details from the body', () => {
  const body = getReportMailBody({
    project: buildProject(),
    day: buildDay(),
    takes: [buildTake()],
    settings: {mixerName: '', mixerPhone: ''},
  });
  expect(body).toMatch(/\.\n\n1 take · 0 circled$/);
});

it.each(['post@example.com', ' o’hara+sound@müller.example '])(
  'accepts the mail address %j',
  text => {
    expect(getMailAddressError(text)).toBeNull();
  },
);

it.each(['', 'post', 'a@example.com, b@example.com', 'a@example.com\nBcc: b'])(
  'rejects the mail address %j',
  text => {
    expect(getMailAddressError(text)).toMatch(/^Type one mail address/);
  },
);
