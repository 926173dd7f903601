import {formatLongDate} from '../../src/domain/calendarDate';
import {drawRectangle, drawText} from './pdfWriter';
import {SAMPLE_SCENES} from './sampleScenes';

const MARGIN = 36;
const TABLE_WIDTH = 523;
const FIRST_TABLE_TOP = 124;
const ROW_HEIGHT = 24;
const CELL_PADDING = 8;
const SCENE_TIMES = ['08:00', '09:30', '11:00', '14:00'];

// The first row of each table is its header.
const TABLES = [
  {
    columnOffsets: [0, 70, 440],
    rows: [
      ['SCENE', 'SET', 'ON SET'],
      ...SAMPLE_SCENES.map(({number, heading}, index) => [
        number,
        heading,
        SCENE_TIMES[index],
      ]),
    ],
  },
  {
    columnOffsets: [0, 130, 280, 360, 440],
    rows: [
      ['CHARACTER', 'CAST', 'PICK-UP', 'MAKE-UP', 'WIRED BY'],
      ['Mara', 'Ines Okafor', '06:15', '06:45', '07:45'],
      ['Mechanic', 'Luis Ortega', '06:30', '07:00', '07:50'],
      ['Jonas', 'Tom Lindqvist', '09:15', '09:45', '10:40'],
      ['Dispatcher', 'Priya Raman', '09:30', '10:00', '10:45'],
    ],
  },
  {
    columnOffsets: [0, 130],
    rows: [
      ['DEPARTMENT', 'NOTES'],
      ['Sound', 'Flight path overhead. Plant mic in the dispatch office.'],
      ['Effects', 'Rain on the roof is off during dialogue.'],
      ['Costume', 'Wet jacket for Jonas, with two doubles.'],
      ['Vehicles', 'Cab 12 with the broken and the new headlight.'],
    ],
  },
  {
    columnOffsets: [0, 130],
    rows: [
      ['THE DAY', ''],
      ['Location', 'Harbour Cabs garage, Pier Road'],
      ['Lunch', '12:45, at unit base'],
      ['Estimated wrap', '18:00'],
    ],
  },
];

function drawRow({cells, columnOffsets, y, isHeader}) {
  const frame = {x: MARGIN, width: TABLE_WIDTH};
  return [
    isHeader
      ? drawRectangle({...frame, y, height: ROW_HEIGHT, gray: 0.12})
      : drawRectangle({...frame, y: y + ROW_HEIGHT, height: 0.5, gray: 0.7}),
    ...cells.map((text, index) =>
      drawText(text, {
        x: MARGIN + CELL_PADDING + columnOffsets[index],
        y: y + ROW_HEIGHT - CELL_PADDING,
        ...(isHeader
          ? {font: 'Helvetica-Bold', size: 10, gray: 1}
          : {font: 'Helvetica', size: 12}),
      }),
    ),
  ];
}

/** Returns the PDF pages of the call sheet for `day`. */
export function drawCallSheetPages(day) {
  const title = {y: 72, font: 'Helvetica-Bold', size: 28};
  const subtitle = {y: 96, font: 'Helvetica', size: 13};
  const operations = [
    drawText('NIGHT RUN', {...title, x: MARGIN}),
    drawText(`Call sheet, day ${day.dayNumber}: ${formatLongDate(day.date)}`, {
      ...subtitle,
      x: MARGIN,
    }),
    drawText('07:00', {...title, x: 484}),
    drawText('Crew call', {...subtitle, x: 484}),
  ];
  let y = FIRST_TABLE_TOP;
  for (const {columnOffsets, rows} of TABLES) {
    for (const [index, cells] of rows.entries()) {
      operations.push(
        ...drawRow({cells, columnOffsets, y, isHeader: index === 0}),
      );
      y += ROW_HEIGHT;
    }
    y += ROW_HEIGHT;
  }
  return [operations];
}
