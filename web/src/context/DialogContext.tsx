import {
  createContext,
  Fragment,
  useCallback,
  useContext,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';

/** Shows a dialog in place of any other. Null closes it. */
type ShowDialog = (dialog: ReactNode) => void;

const DialogContext = createContext<ShowDialog>(() => undefined);

export function DialogProvider({ children }: { children: ReactNode }): ReactElement {
  const [shown, setShown] = useState<{ key: number; dialog: ReactNode }>({ key: 0, dialog: null });
  const show = useCallback<ShowDialog>((dialog) => setShown(({ key }) => ({ key: key + 1, dialog })), []);
  return (
    <DialogContext value={show}>
      {children}
      <Fragment key={shown.key}>{shown.dialog}</Fragment>
    </DialogContext>
  );
}

export const useShowDialog = (): ShowDialog => useContext(DialogContext);
