import {createRoot} from 'react-dom/client';
import App from '../src/App';
import getAppStore from '../src/stores/getAppStore';
import {createFaultSwitches} from './faultSwitches';
import {createPreviewServices} from './previewServices';
import {seedIfEmpty} from './seeds';
import './preview.css';

async function startPreview() {
  const parameters = new URLSearchParams(window.location.search);
  const seedName = parameters.get('seed') ?? 'sample';
  const faults = createFaultSwitches();
  // Each seed has its own databases, so `?seed=none` never shows the sample production.
  const {services, fakes} = await createPreviewServices({
    databaseName: `tailslate-${seedName}`,
    faults,
  });

  await seedIfEmpty({seedName, services, fileSystem: fakes.fileSystem});
  parameters.getAll('fault').forEach(faultId => faults.setFault(faultId, true));
  await Promise.all([...document.fonts].map(font => font.load()));

  // For the frame page and the end-to-end tests.
  window.preview = {faults, fakes, store: getAppStore(services).store};
  window.parent.postMessage('previewStarted', window.location.origin);
  createRoot(document.getElementById('root')).render(
    <App services={services} />,
  );
}

startPreview();
