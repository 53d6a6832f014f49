import type { ReactElement } from 'react';
import { comeBack, flip, leave, reopen, usePretendPhone, type Switches } from './pretendPhone';
import { ScanControls } from './ScanControls';

const SWITCHES: [name: keyof Switches, label: string][] = [
  ['passcode', 'Passcode is set'],
  ['camera', 'Camera is allowed'],
  ['airplane', 'Airplane mode'],
];

export const SCREEN_SIZES = {
  Small: { width: 320, height: 568 },
  Usual: { width: 390, height: 844 },
  Large: { width: 430, height: 932 },
};
export type ScreenSize = keyof typeof SCREEN_SIZES;

export function DevicePanel({
  size,
  onSize,
}: {
  size: ScreenSize;
  onSize: (size: ScreenSize) => void;
}): ReactElement {
  const phone = usePretendPhone();
  return (
    <aside className="panel" aria-label="Device panel">
      <header>
        <h1>Browser preview</h1>
        <p>
          This is the phone app, with this panel standing in for the phone. A browser has no secure storage.
        </p>
      </header>
      <ScanControls />
      <section>
        <h2>Phone</h2>
        {SWITCHES.map(([name, label]) => (
          <label key={name}>
            {label}
            <input
              type="checkbox"
              checked={phone[name]}
              onChange={(event) => flip(name, event.target.checked)}
            />
          </label>
        ))}
        <label>
          Screen size
          <select value={size} onChange={(event) => onSize(event.target.value as ScreenSize)}>
            {Object.entries(SCREEN_SIZES).map(([name, { width, height }]) => (
              <option key={name} value={name}>
                {width} × {height}
              </option>
            ))}
          </select>
        </label>
      </section>
      <section>
        <h2>App</h2>
        <div className="row">
          {phone.inFront ? (
            <button onClick={leave}>Send to background</button>
          ) : (
            <>
              <button onClick={() => comeBack(0)}>Return now</button>
              <button onClick={() => comeBack(120_000)}>Return after 2 minutes</button>
            </>
          )}
          <button onClick={reopen}>Quit and reopen</button>
        </div>
      </section>
    </aside>
  );
}
