import {createDocumentRecord} from '../../src/domain/documents';
import {createFilePath} from '../../src/domain/records';
import {getProjectDays} from '../../src/stores/slices/days/selectors';
import {buildPdf} from './pdfWriter';
import {drawCallSheetPages} from './sampleCallSheet';
import {SAMPLE_PROJECT_ID} from './sampleProduction';
import {SAMPLE_SCENES} from './sampleScenes';
import {drawScriptPages} from './sampleScript';

function listSampleDocuments(days) {
  return [
    ...days.slice(-3).map(day => ({
      kind: 'callsheet',
      title: `Call sheet day ${day.dayNumber}`,
      dayId: day.id,
      pdfPages: drawCallSheetPages(day),
    })),
    {
      kind: 'script',
      title: 'Sides, scenes 11–12',
      dayId: days.at(-1).id,
      pdfPages: drawScriptPages('NIGHT RUN - Sides', SAMPLE_SCENES.slice(2)),
    },
    {
      kind: 'script',
      title: 'Shooting script, blue revision',
      dayId: null,
      currentPage: 2,
      pdfPages: drawScriptPages('NIGHT RUN - Blue revision', SAMPLE_SCENES),
    },
  ];
}

/** Writes the PDFs of the sample production, and resolves `state` with their records. */
export async function addSampleDocuments(state, fileSystem) {
  const days = getProjectDays(state.days, SAMPLE_PROJECT_ID);
  const documents = {};
  for (const {pdfPages, ...fields} of listSampleDocuments(days)) {
    const document = createDocumentRecord({
      ...fields,
      projectId: SAMPLE_PROJECT_ID,
      filePath: createFilePath(SAMPLE_PROJECT_ID, 'documents', 'pdf'),
      pages: pdfPages.length,
    });
    await fileSystem.setBytes(
      `${fileSystem.DocumentDirectoryPath}/${document.filePath}`,
      buildPdf(pdfPages),
    );
    documents[document.id] = document;
  }
  return {...state, documents};
}
