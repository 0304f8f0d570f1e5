import { createRoot } from 'react-dom/client';
import { App } from '../App';
import { ControlBar } from './ControlBar';
import { createPreviewServices } from './createPreviewServices';

const services = createPreviewServices();

createRoot(document.getElementById('root') as HTMLElement).render(
  <>
    <ControlBar services={services} />
    <div id="app">
      <App services={services} />
    </div>
  </>,
);
