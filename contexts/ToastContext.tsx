import {
  createContext,
  useCallback,
  useEffect,
  useId,
  useMemo,
  useState,
  type PropsWithChildren,
} from 'react';
import { AccessibilityInfo } from 'react-native';

import { Toast, type ToastOptions } from '~/components/ui/Toast';
import { useKeyboardHeight } from '~/hooks/useKeyboardHeight';
import { useRequiredContext } from '~/hooks/useRequiredContext';

const DURATION_MS = 4000;
const UNDOABLE_DURATION_MS = 10_000;

interface ToastActions {
  /** Replaces the visible toast. */
  showToast(toast: ToastOptions): void;
  hideToast(): void;
}

interface OutletState {
  toast: ToastOptions | null;
  activeOutletId: string | undefined;
  registerOutlet(outletId: string): () => void;
}

const ActionsContext = createContext<ToastActions | null>(null);
const OutletContext = createContext<OutletState | null>(null);

export function ToastProvider({ children }: PropsWithChildren) {
  const [toast, setToast] = useState<ToastOptions | null>(null);
  const [outletIds, setOutletIds] = useState<string[]>([]);
  const actions = useMemo(() => ({ showToast: setToast, hideToast: () => setToast(null) }), []);

  const registerOutlet = useCallback((outletId: string) => {
    setOutletIds((ids) => [...ids, outletId]);
    return () => setOutletIds((ids) => ids.filter((id) => id !== outletId));
  }, []);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(actions.hideToast, toast.onUndo ? UNDOABLE_DURATION_MS : DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast, actions]);

  return (
    <ActionsContext value={actions}>
      <OutletContext value={{ toast, activeOutletId: outletIds.at(-1), registerOutlet }}>
        {children}
        <ToastOutlet edge="bottom" />
      </OutletContext>
    </ActionsContext>
  );
}

/** The outlet mounted last shows the toast, so that a modal sheet does not cover it. */
export function ToastOutlet({ edge }: { edge: 'top' | 'bottom' }) {
  const { toast, activeOutletId, registerOutlet } = useRequiredContext(
    OutletContext,
    'ToastProvider'
  );
  const { hideToast } = useToast();
  const keyboardHeight = useKeyboardHeight();
  const outletId = useId();
  useEffect(() => registerOutlet(outletId), [registerOutlet, outletId]);

  return toast && outletId === activeOutletId ? (
    <Toast {...toast} edge={edge} keyboardHeight={keyboardHeight} onDismiss={hideToast} />
  ) : null;
}

export function useToast(): ToastActions {
  return useRequiredContext(ActionsContext, 'ToastProvider');
}
