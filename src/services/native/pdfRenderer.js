import {exists, stat} from '@dr.pogodin/react-native-fs';
import {generatePDF} from 'react-native-html-to-pdf';
import {createPdfRenderer} from '../pdfRenderer';

export function createNativePdfRenderer() {
  return createPdfRenderer({generatePDF, fileSystem: {exists, stat}});
}
