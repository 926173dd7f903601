import {createPdfRenderer} from '../src/services/pdfRenderer';
import {createFakeHtmlToPdf} from './fakes/htmlToPdf';
import {createStorageServices, openStore} from './openStore';
import {seedStorage} from './seedStorage';

/** Opens a store that holds `state` and can generate reports, with `printPdf` if given. */
export async function openReportStore(state, printPdf) {
  const services = createStorageServices();
  const {fileSystem} = services;
  const htmlToPdf = createFakeHtmlToPdf({fileSystem, printPdf});
  const pdfRenderer = createPdfRenderer({
    generatePDF: htmlToPdf.generatePDF,
    fileSystem,
  });
  await seedStorage(services, state);
  const store = await openStore({...services, pdfRenderer});
  return {...services, htmlToPdf, store};
}
