import { createRoot } from 'react-dom/client';
import { App } from '../App';
import { createAppStore } from '../src/store/appStore';
import { FakeExternalDisplay } from '../test/fakes/FakeExternalDisplay';
import { ControlBar } from './ControlBar';
import { createPreviewServices } from './createPreviewServices';
import { ProjectorPreview } from './ProjectorPreview';

const display = new FakeExternalDisplay();
const appStore = createAppStore(createPreviewServices(display));

createRoot(document.getElementById('projector-root') as HTMLElement).render(
  <ProjectorPreview appStore={appStore} display={display} />,
);

createRoot(document.getElementById('root') as HTMLElement).render(
  <>
    <ControlBar appStore={appStore} />
    <div id="app">
      <App appStore={appStore} />
    </div>
  </>,
);
