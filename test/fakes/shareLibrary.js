const getLastSegment = path => path.slice(path.lastIndexOf('/') + 1);

const createError = (code, message) =>
  Object.assign(new Error(message), {code});

/**
 * react-native-share. `presentations` lists what the user was shown, as
 * `{target: 'mail' | 'shareSheet', options, attachment: {fileName, bytes} | null}`.
 */
export function createFakeShareLibrary({
  fileSystem,
  platform = 'ios',
  onPresent = () => {},
}) {
  function readAttachment(url) {
    const {protocol, pathname} = new URL(url);
    const path = decodeURIComponent(pathname);
    // Android's FileProvider covers only the cache directory.
    const isShareable =
      platform === 'ios' || path.startsWith(fileSystem.CachesDirectoryPath);
    return protocol === 'file:' && isShareable && fileSystem.files.has(path)
      ? {fileName: getLastSegment(path), bytes: fileSystem.getBytes(path)}
      : null;
  }

  function present(presentation) {
    library.presentations.push(presentation);
    onPresent(presentation);
  }

  async function presentIosComposer(options) {
    if (options.message === undefined) {
      return new Promise(() => {});
    }
    if (!library.hasMailAccount) {
      throw createError('com.rnshare', 'Mail services are not available.');
    }
    const attachment = readAttachment(options.url);
    if (!attachment) {
      throw createError('no data', 'no data');
    }
    const fileName = options.filename
      ? `${options.filename}.${options.url.split('.').at(-1)}`
      : getLastSegment(options.url);
    present({target: 'mail', options, attachment: {...attachment, fileName}});
    return {success: false};
  }

  const library = {
    Social: {EMAIL: 'email'},

    async shareSingle(options) {
      if (platform === 'ios') {
        return presentIosComposer(options);
      }
      if (!library.hasMailAccount) {
        throw createError('EUNSPECIFIED', 'No Activity found to handle Intent');
      }
      present({
        target: 'mail',
        options,
        attachment: readAttachment(options.url),
      });
      return {success: true};
    },

    /** The user always dismisses the sheet. */
    async open(options) {
      present({
        target: 'shareSheet',
        options,
        attachment: readAttachment(options.url),
      });
      if (options.failOnCancel !== false) {
        throw new Error('User did not share');
      }
      return {success: false, dismissedAction: true};
    },

    // The rest is not the library's API.
    hasMailAccount: true,
    presentations: [],
  };
  return library;
}
