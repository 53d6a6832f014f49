import { useEffect, useState, type ReactElement } from 'react';
import { showToCamera } from './pretendPhone';

interface Demo {
  link: string;
  pin: string;
}

/** A fresh pairing link and the PIN. Only the demo company gives them out. */
async function fetchDemo(): Promise<Demo | null> {
  try {
    const reply = await fetch('/phone/demo');
    return reply.ok ? ((await reply.json()) as Demo) : null;
  } catch {
    return null;
  }
}

export function ScanControls(): ReactElement {
  const [demo, setDemo] = useState<Demo | null>(null);
  const [content, setContent] = useState('');
  const [fault, setFault] = useState('');
  useEffect(() => void fetchDemo().then(setDemo), []);

  const scan = (text: string): void =>
    setFault(showToCamera(text) ? '' : 'Scanning works on the Connect screen, with the camera allowed.');
  const scanDemo = async (): Promise<void> => {
    const fresh = await fetchDemo();
    if (fresh) scan(fresh.link);
    else setFault('The demo server has stopped.');
  };

  return (
    <>
      {demo && (
        <section className="demo">
          <h2>Try the demo</h2>
          <button className="main" onClick={() => void scanDemo()}>
            Scan the demo’s QR code
          </button>
          <p>
            Then Connect, unlock, and enter the PIN <strong data-testid="demo-pin">{demo.pin}</strong>
          </p>
        </section>
      )}
      <form
        onSubmit={(event) => {
          event.preventDefault();
          scan(content);
        }}
      >
        <h2>Camera</h2>
        <div className="row">
          <input
            type="text"
            aria-label="What the QR code holds"
            placeholder="Paste a link from Head Office"
            autoComplete="off"
            value={content}
            onChange={(event) => setContent(event.target.value)}
          />
          <button>Scan it</button>
        </div>
        {fault && <p role="status">{fault}</p>}
      </form>
    </>
  );
}
