import {formatLongDate} from '../calendarDate';
import {formatCount, formatNumber, joinDetails} from '../formats';

export const MAX_MAIL_ADDRESS_LENGTH = 254;

/** Returns the message for the user, or null when `text` is one mail address. */
export function getMailAddressError(text) {
  return /^[^\s@,;<>]+@[^\s@,;<>]+$/.test(text.trim())
    ? null
    : 'Type one mail address, like name@example.com.';
}

const joinLines = (...lines) => lines.filter(Boolean).join('\n');

/** `Sound report: Night Run, Day 12, 2027-01-09`. */
export function getReportSubject({project, day}) {
  const subject = `Sound report: ${project.name}, Day ${day.dayNumber}, ${day.date}`;
  return subject.replace(/\s+/g, ' ');
}

/** Returns a short summary of the day in plain text, signed by the mixer. */
export function getReportMailBody({project, day, takes, settings}) {
  const circledCount = takes.filter(take => take.circled).length;
  const wildCount = takes.filter(take => take.wild).length;
  const paragraphs = [
    `Attached is the sound report for ${project.name}, Day ${day.dayNumber} (${formatLongDate(day.date)}).`,
    joinLines(
      joinDetails(
        formatCount(takes.length, 'take'),
        `${formatNumber(circledCount)} circled`,
        wildCount > 0 && formatCount(wildCount, 'wild track'),
      ),
      day.roll && `Roll: ${day.roll}`,
      day.location && `Location: ${day.location}`,
    ),
    joinLines(settings.mixerName, settings.mixerPhone),
  ];
  return paragraphs.filter(Boolean).join('\n\n');
}
