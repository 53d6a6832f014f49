import { useContext, useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';
import { ReachableContext } from '../context/ReachableContext';

/**
 * Has a phone's screen reader say a message as it appears, which `role="alert"` does only in a browser.
 * One that arrives behind the lock or the logo cover waits until its screen shows again.
 */
export function useAnnouncement(message: string | null): void {
  const reachable = useContext(ReachableContext);
  const said = useRef<string | null>(null);
  useEffect(() => {
    if (message === said.current || (message && !reachable)) return;
    said.current = message;
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message, reachable]);
}
