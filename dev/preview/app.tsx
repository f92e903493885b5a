import { createRoot } from 'react-dom/client';
import { enableScreens } from 'react-native-screens';
import { version } from '../../package.json';
import { App } from '../../src/App';
import { createPreviewServices } from './services';

// As on a phone, an inactive tab is not drawn beneath the active one.
enableScreens();

const parameters = new URLSearchParams(location.search);
const config = {
  apiUrl:
    parameters.get('api') ??
    import.meta.env.VITE_API_URL ??
    'http://127.0.0.1:8080',
  appVersion: version,
};

// With `?fake`, an in-memory server answers instead of the API.
const fakeServer = parameters.has('fake')
  ? (await import('../fakeServer')).createFakeServer()
  : undefined;
const services = createPreviewServices(parameters, fakeServer);
window.previewServices = services;

// Browser tests define this to prepare the stand-ins before the app starts.
await window.preparePreview?.(services);

const container = document.getElementById('root');
if (!container) {
  throw new Error('app.html has no element with id "root"');
}
createRoot(container).render(<App services={services} config={config} />);
