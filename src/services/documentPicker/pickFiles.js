/** Opens the system's picker. Resolves an empty list on cancel, and while another picker is open. */
export async function pickFiles(library, options) {
  try {
    return await library.pick(options);
  } catch (error) {
    const {IN_PROGRESS, OPERATION_CANCELED} = library.errorCodes;
    if (
      library.isErrorWithCode(error) &&
      [IN_PROGRESS, OPERATION_CANCELED].includes(error.code)
    ) {
      return [];
    }
    throw error;
  }
}
