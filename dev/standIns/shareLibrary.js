import {createFakeShareLibrary} from '../../test/fakes/shareLibrary';

function downloadUrl(url, fileName) {
  Object.assign(document.createElement('a'), {
    href: url,
    download: fileName,
    target: '_blank',
  }).click();
}

/** A browser has no mail composer: it downloads a shared file, and opens a shared link. */
export function createPreviewShareLibrary({fileSystem}) {
  return createFakeShareLibrary({
    fileSystem,
    onPresent({options, attachment}) {
      if (attachment) {
        const blob = new Blob([attachment.bytes], {type: options.type});
        downloadUrl(URL.createObjectURL(blob), attachment.fileName);
      } else {
        downloadUrl(options.url, '');
      }
    },
  });
}
