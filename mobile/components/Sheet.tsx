import {
  createContext,
  memo,
  useCallback,
  useEffect,
  useLayoutEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { Animated, Keyboard, Platform, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useHardwareBack } from '../hooks/useHardwareBack';
import { useProvided } from '../hooks/useProvided';
import { afterPaint } from '../services/afterPaint';
import { palette, radius, space } from '../theme';
import { ClosableHeader } from './ClosableHeader';
import { Veil } from './Veil';

interface PanelProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

const ShowSheet = createContext<((sheet: PanelProps | null) => void) | null>(null);

/**
 * Draws the sheets of the screen inside it. React Native's Modal is a window of its own, which would
 * stand above the lock and the logo cover, and outside the preview's frame.
 */
export function SheetHost({ children }: { children: ReactNode }): ReactElement {
  const [sheet, setSheet] = useState<PanelProps | null>(null);
  const [open, setOpen] = useState(false);
  const show = useCallback((next: PanelProps | null) => {
    if (next) setSheet(next);
    setOpen(next !== null);
  }, []);
  // A closed sheet vanishes at once but is taken apart later, so that what was chosen in it is painted first.
  useEffect(() => (sheet && !open ? afterPaint(() => setSheet(null)) : undefined), [sheet, open]);
  return (
    <View style={styles.host}>
      <Veil state={sheet ? 'inert' : 'shown'}>
        <ShowSheet value={show}>{children}</ShowSheet>
      </Veil>
      {sheet && (
        <View style={[styles.layer, !open && styles.closed]}>
          <Panel key={sheet.title} {...sheet} />
        </View>
      )}
    </View>
  );
}

/** A bottom sheet whose content scrolls. It may sit anywhere in a screen. */
export function Sheet({ visible, title, onClose, children }: PanelProps & { visible: boolean }): null {
  const show = useProvided(ShowSheet);
  useLayoutEffect(() => {
    if (!visible) return;
    show({ title, onClose, children });
    return () => show(null);
  }, [show, visible, title, onClose, children]);
  return null;
}

const Panel = memo(function Panel({ title, onClose, children }: PanelProps) {
  const { bottom } = useSafeAreaInsets();
  const [drop] = useState(() => new Animated.Value(space.xl));
  useHardwareBack(onClose);
  useEffect(() => {
    Keyboard.dismiss();
    const rise = Animated.timing(drop, { toValue: 0, duration: 160, useNativeDriver: Platform.OS !== 'web' });
    rise.start();
    return () => rise.stop();
  }, [drop]);

  return (
    <>
      <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={styles.scrim} />
      <Animated.View
        role="dialog"
        aria-modal
        aria-label={title}
        onAccessibilityEscape={onClose}
        style={[styles.panel, { transform: [{ translateY: drop }] }]}
      >
        <ClosableHeader title={title} onClose={onClose} />
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={{ paddingHorizontal: space.gutter, paddingBottom: space.gutter + bottom }}
        >
          {children}
        </ScrollView>
      </Animated.View>
    </>
  );
});

const styles = StyleSheet.create({
  host: { flex: 1 },
  layer: { ...StyleSheet.absoluteFill, justifyContent: 'flex-end', overflow: 'hidden' },
  closed: { opacity: 0 },
  scrim: { ...StyleSheet.absoluteFill, backgroundColor: palette.scrim },
  panel: {
    maxHeight: '85%',
    paddingTop: space.xs,
    backgroundColor: palette.card,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
});
