import { useSyncExternalStore, type JSX } from 'react';
import { ProjectorApp } from '../ProjectorApp';
import type { AppStore } from '../src/store/appStore';
import type { FakeExternalDisplay } from '../test/fakes/FakeExternalDisplay';

interface ProjectorPreviewProps {
  appStore: AppStore;
  display: FakeExternalDisplay;
}

/** The simulated external display, in a frame that can be resized. */
export function ProjectorPreview({ appStore, display }: ProjectorPreviewProps): JSX.Element | null {
  const status = useSyncExternalStore(
    listener => display.addListener(listener),
    () => display.getStatus(),
  );

  if (status === 'disconnected') {
    return null;
  }
  return (
    <section aria-label="Projector display" className="projector">
      {status === 'projecting' ? <ProjectorApp appStore={appStore} /> : <p>Mirrors the tablet</p>}
    </section>
  );
}
