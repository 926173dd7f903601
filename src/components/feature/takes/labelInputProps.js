/** The props of a field that holds a scene, a slate or a take number. */
export const LABEL_INPUT_PROPS = {
  variant: 'figure',
  autoCapitalize: 'characters',
  selectTextOnFocus: true,
};
