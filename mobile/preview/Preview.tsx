import {
  useLayoutEffect,
  useRef,
  useState,
  type CSSProperties,
  type ReactElement,
  type ReactNode,
} from 'react';
import { SafeAreaFrameContext, SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { fonts, palette } from '../theme';
import { DevicePanel, SCREEN_SIZES, type ScreenSize } from './DevicePanel';
import { usePretendPhone } from './pretendPhone';
import './preview.css';

const INSETS = { top: 12, bottom: 12, left: 0, right: 0 };
const THEME = Object.fromEntries(
  Object.entries({ ...palette, ...fonts }).map(([name, value]) => [`--${name}`, value]),
) as CSSProperties;

/** The page around the app in a browser: a phone-sized screen, and a panel that stands in for the device. */
export function Preview({ children }: { children: ReactNode }): ReactElement {
  const { launches, prompt } = usePretendPhone();
  const [size, setSize] = useState<ScreenSize>('Usual');
  const [frame, setFrame] = useState({ x: 0, y: 0, ...SCREEN_SIZES[size] });
  const screen = useRef<HTMLDivElement>(null);
  useLayoutEffect(() => {
    const observer = new ResizeObserver(([entry]) => {
      if (entry) setFrame({ x: 0, y: 0, width: entry.contentRect.width, height: entry.contentRect.height });
    });
    if (screen.current) observer.observe(screen.current);
    return () => observer.disconnect();
  }, []);

  return (
    <div className="preview" style={THEME}>
      <main className="bezel">
        <div ref={screen} className="screen" data-testid="phone-screen" style={SCREEN_SIZES[size]}>
          <SafeAreaFrameContext key={launches} value={frame}>
            <SafeAreaInsetsContext value={INSETS}>{children}</SafeAreaInsetsContext>
          </SafeAreaFrameContext>
        </div>
        {prompt && (
          <div className="prompt">
            <div role="alertdialog" aria-label="Unlock prompt">
              <h2>{prompt.message}</h2>
              <p>A phone asks for a face, a fingerprint or its passcode here.</p>
              <div className="row">
                <button onClick={() => prompt.answer(false)}>Fail</button>
                <button className="main" autoFocus onClick={() => prompt.answer(true)}>
                  Unlock
                </button>
              </div>
            </div>
          </div>
        )}
      </main>
      <DevicePanel size={size} onSize={setSize} />
    </div>
  );
}
