import {screen} from '@testing-library/react-native';

/** Returns the HTML that the fake renderer wrote into the file that the viewer shows. */
export function getDisplayedReportHtml({fileSystem}) {
  return fileSystem
    .getBytes(screen.getByTestId('pdf-view').props.path)
    .toString();
}
