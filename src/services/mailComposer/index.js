import {convertPathToFileUri} from '../fileUri';

const getBaseName = absolutePath =>
  absolutePath.slice(
    absolutePath.lastIndexOf('/') + 1,
    absolutePath.lastIndexOf('.'),
  );

/**
 * The system mail composer and share sheet, over react-native-share. No method
 * resolves a value: neither platform reports whether anything was sent.
 * Each `absolutePath` comes from `fileStorage.exportFile` or `exportText`.
 */
export function createMailComposer(library) {
  async function openShareSheet(options) {
    await library.open({...options, failOnCancel: false});
  }

  return {
    /** Opens the share sheet instead when the device has no mail account. */
    async composeMail({absolutePath, mimeType, recipient, subject, body}) {
      const options = {
        url: convertPathToFileUri(absolutePath),
        type: mimeType,
        subject,
        // Without `message`, iOS opens nothing and never settles.
        message: body,
        ...(recipient && {email: recipient}),
      };
      try {
        await library.shareSingle({
          ...options,
          social: library.Social.EMAIL,
          // Without `filename`, iOS names the attachment with the percent-encoded URL segment.
          filename: getBaseName(absolutePath),
        });
      } catch {
        await openShareSheet({...options, title: subject});
      }
    },

    shareFile: ({absolutePath, mimeType, title}) =>
      openShareSheet({
        url: convertPathToFileUri(absolutePath),
        type: mimeType,
        title,
        subject: title,
      }),

    shareLink: ({url, title}) => openShareSheet({url, title, subject: title}),
  };
}
