import { useEffect, useRef, useState } from 'react';
import { createRoot } from 'react-dom/client';
import { Controls } from './Controls';
import type { PreviewServices } from './services';

const POLL_INTERVAL_MS = 200;

/** Shows the app in a phone-sized frame, beside the controls of its stand-ins. */
function Panel() {
  const frameRef = useRef<HTMLIFrameElement>(null);
  // A new object on every poll redraws the stand-ins' current state.
  const [snapshot, setSnapshot] = useState<{ services?: PreviewServices }>({});

  useEffect(() => {
    const handle = setInterval(
      () =>
        setSnapshot({
          services: frameRef.current?.contentWindow?.previewServices,
        }),
      POLL_INTERVAL_MS,
    );
    return () => clearInterval(handle);
  }, []);

  return (
    <>
      <iframe
        ref={frameRef}
        title="Wetside"
        src={`app.html${location.search}`}
      />
      <aside>
        <h1>Wetside preview</h1>
        {snapshot.services && <Controls services={snapshot.services} />}
      </aside>
    </>
  );
}

const container = document.getElementById('root');
if (!container) {
  throw new Error('index.html has no element with id "root"');
}
createRoot(container).render(<Panel />);
