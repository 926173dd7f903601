import {createFakeFileSystem} from '../../../test/fakes/fileSystem';
import {createFakeHtmlToPdf} from '../../../test/fakes/htmlToPdf';
import {RENDER_TIMEOUT_MS} from '../pdfRenderer';
import {createNativePdfRenderer} from './pdfRenderer';

let mockFileSystem;
let mockHtmlToPdf;

jest.mock('@dr.pogodin/react-native-fs', () => ({
  exists: path => mockFileSystem.exists(path),
  stat: path => mockFileSystem.stat(path),
}));
jest.mock('react-native-html-to-pdf', () => ({
  generatePDF: options => mockHtmlToPdf.generatePDF(options),
}));

const readText = path => mockFileSystem.getBytes(path).toString();

describe.each(['ios', 'android'])('pdfRenderer on %s', platform => {
  let renderer;
  const renderHtml = html =>
    renderer.renderPdf({html, widthPoints: 842, heightPoints: 595});

  beforeEach(() => {
    jest.useFakeTimers();
    mockFileSystem = createFakeFileSystem({platform});
    mockHtmlToPdf = createFakeHtmlToPdf({fileSystem: mockFileSystem, platform});
    renderer = createNativePdfRenderer();
  });

  afterEach(() => jest.useRealTimers());

  it('requests white landscape pages without padding', async () => {
    await renderHtml('<p>report</p>');
    expect(mockHtmlToPdf.lastOptions).toEqual({
      html: '<p>report</p>',
      fileName: expect.stringMatching(/^[\w-]{3,}$/),
      width: 842,
      height: 595,
      padding: 0,
      bgColor: '#FFFFFF',
    });
  });

  it('writes a separate file for each of two concurrent calls', async () => {
    const paths = await Promise.all([
      renderHtml('first'),
      renderHtml('second'),
    ]);
    expect(paths.map(readText)).toEqual([
      expect.stringContaining('first'),
      expect.stringContaining('second'),
    ]);
  });

  it('rejects when the disk is full', async () => {
    mockFileSystem.isDiskFull = true;
    await expect(renderHtml('report')).rejects.toThrow('generatePDF');
  });

  it('rejects when the file is empty', async () => {
    mockHtmlToPdf = createFakeHtmlToPdf({
      fileSystem: mockFileSystem,
      platform,
      printPdf: async () => [],
    });
    await expect(renderHtml('report')).rejects.toThrow('wrote no data');
  });

  it('rejects when the conversion never settles', async () => {
    mockHtmlToPdf.pauseConversions();
    const result = renderHtml('report').catch(error => error.message);
    await jest.advanceTimersByTimeAsync(RENDER_TIMEOUT_MS);
    expect(await result).toContain('timed out');
  });

  it('converts again after a failure', async () => {
    mockHtmlToPdf.failNextConversion();
    await expect(renderHtml('first')).rejects.toThrow('WEBVIEW_ERROR');
    expect(readText(await renderHtml('second'))).toContain('second');
  });
});
