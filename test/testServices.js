import {createFileStorage} from '../src/services/fileStorage';
import {createPdfRenderer} from '../src/services/pdfRenderer';
import FakeDatePicker from './fakes/DatePicker';
import {createFakeFileSystem} from './fakes/fileSystem';
import {createFakeHtmlToPdf} from './fakes/htmlToPdf';
import {createFakeKeyValueStorage} from './fakes/keyValueStorage';
import {createFakeSecureStorage} from './fakes/secureStorage';
import {createFakeWakeLock} from './fakes/wakeLock';

/** Returns the app's `services`, and the `fakes` of the libraries and devices below them. */
export function createTestServices() {
  const fileSystem = createFakeFileSystem();
  const htmlToPdf = createFakeHtmlToPdf({fileSystem});
  return {
    fakes: {fileSystem, htmlToPdf},
    services: {
      DatePicker: FakeDatePicker,
      fileStorage: createFileStorage(fileSystem),
      keyValueStorage: createFakeKeyValueStorage(),
      pdfRenderer: createPdfRenderer({
        generatePDF: htmlToPdf.generatePDF,
        fileSystem,
      }),
      secureStorage: createFakeSecureStorage(),
      wakeLock: createFakeWakeLock(),
    },
  };
}
