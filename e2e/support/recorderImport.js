const convertToPayload = ({name, bytes}) => ({
  name,
  mimeType: 'application/octet-stream',
  buffer: bytes,
});

/** Presses `buttonName` and picks `files` in the file dialog. Each is a path or `{name, bytes}`. */
export async function pickRecorderFiles(
  app,
  files,
  buttonName = 'Choose files',
) {
  const [fileChooser] = await Promise.all([
    app.page.waitForEvent('filechooser'),
    app.pressButton(buttonName),
  ]);
  await fileChooser.setFiles(
    files.map(file =>
      typeof file === 'string' ? file : convertToPayload(file),
    ),
  );
}
