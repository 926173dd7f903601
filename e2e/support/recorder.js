export async function openRecorderTab(app, options) {
  await app.openSeedProject(options);
  await app.pressTab('Recorder');
}

/** `bridgeName` is 'Bag bridge' (6 tracks) or 'Cart bridge' (16 tracks). */
export async function connectBridge(app, bridgeName = 'Bag bridge') {
  await app.pressButton('Scan');
  await app.pressButton(new RegExp(`^${bridgeName},`));
  await app.getControl('button', 'Stop').waitFor();
}
