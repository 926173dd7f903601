import {fireEvent, render, screen} from '@testing-library/react-native';
import {createRef} from 'react';
import {Platform} from 'react-native';
import Pdf from 'react-native-pdf';
import PdfView from './PdfView';

// The library's JavaScript runs; only its native view and its file module are replaced.
jest.mock('react-native-blob-util', () => ({
  fs: {dirs: {CacheDir: '/caches'}, unlink: async () => {}},
}));
jest.mock('react-native-pdf/fabric/RNPDFPdfNativeComponent', () => 'NativePdf');

const PATH = '/documents/projects/1/documents/2.pdf';

const getNativeView = () => screen.UNSAFE_getByType('NativePdf');

function emitNativeMessage(message) {
  fireEvent(getNativeView(), 'change', {nativeEvent: {message}});
}

function resizeFrame(width, height) {
  fireEvent(screen.root, 'layout', {nativeEvent: {layout: {width, height}}});
}

function renderPdfView(overrides) {
  const props = {
    ref: createRef(),
    path: PATH,
    password: '',
    isPaged: false,
    onLoad: jest.fn(),
    onPageChange: jest.fn(),
    onError: jest.fn(),
    ...overrides,
  };
  render(<PdfView {...props} />);
  resizeFrame(390, 700);
  return props;
}

describe.each(['ios', 'android'])('on %s', platform => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', platform);
  });

  it('passes the path and the password to the native view', () => {
    renderPdfView({password: 'ferry'});
    expect(getNativeView().props).toMatchObject({
      path: PATH,
      password: 'ferry',
    });
  });

  it.each([
    [true, {enablePaging: true, fitPolicy: 2}],
    [false, {enablePaging: false, fitPolicy: 0}],
  ])('maps isPaged %s to %j', (isPaged, expectedProps) => {
    renderPdfView({isPaged});
    expect(getNativeView().props).toMatchObject(expectedProps);
  });

  it('allows pinch zoom up to 5 times', () => {
    renderPdfView();
    expect(getNativeView().props).toMatchObject({minScale: 1, maxScale: 5});
  });

  it('reports only the first load', () => {
    const {onLoad} = renderPdfView();
    emitNativeMessage('loadComplete|12|595|842|[]');
    emitNativeMessage('loadComplete|12|595|842|[]');
    expect(onLoad.mock.calls).toEqual([[12]]);
  });

  it('reports only the page changes that follow the load', () => {
    const {onPageChange} = renderPdfView();
    emitNativeMessage('pageChanged|1|12');
    emitNativeMessage('loadComplete|12|595|842|[]');
    emitNativeMessage('pageChanged|2|12');
    expect(onPageChange.mock.calls).toEqual([[2, 12]]);
  });

  it('sets the page by command, and leaves the page prop unchanged', () => {
    const setPage = jest.spyOn(Pdf.prototype, 'setPage').mockImplementation();
    renderPdfView().ref.current.setPage(7);
    expect(setPage).toHaveBeenLastCalledWith(7);
    expect(getNativeView().props.page).toBe(1);
  });

  it.each([
    ['Password required or incorrect password.', 'locked'],
    [`Load pdf failed. path=${PATH}`, 'unreadable'],
  ])('reports the error "%s" as %s', (message, expectedReason) => {
    const {onError} = renderPdfView();
    emitNativeMessage(`error|${message}`);
    expect(onError).toHaveBeenCalledWith(expectedReason);
  });
});

it('replaces a paged view on iOS instead of resizing it', () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  renderPdfView({isPaged: true});
  const firstView = getNativeView();
  resizeFrame(390, 400);
  expect(getNativeView() === firstView).toBe(false);
  expect(getNativeView()).toHaveStyle({width: 390, height: 400});
});

it.each([
  ['ios', false],
  ['android', true],
])('keeps a resized view on %s with isPaged %s', (platform, isPaged) => {
  jest.replaceProperty(Platform, 'OS', platform);
  renderPdfView({isPaged});
  const firstView = getNativeView();
  resizeFrame(390, 400);
  expect(getNativeView() === firstView).toBe(true);
});
