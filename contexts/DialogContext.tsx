import { createContext, useMemo, useState, type PropsWithChildren } from 'react';
import { Keyboard } from 'react-native';

import { Dialog, type DialogOptions } from '~/components/ui/Dialog';
import { useRequiredContext } from '~/hooks/useRequiredContext';

interface ConfirmOptions extends Omit<DialogOptions<never>, 'choices'> {
  confirmLabel: string;
  isDestructive?: boolean;
}

interface DialogActions {
  /** Resolves to the chosen value, or to null when the user cancels. */
  choose<Value extends string>(options: DialogOptions<Value>): Promise<Value | null>;
  confirm(options: ConfirmOptions): Promise<boolean>;
}

interface DialogRequest {
  options: DialogOptions<string>;
  resolve(value: string | null): void;
}

const DialogContext = createContext<DialogActions | null>(null);

export function DialogProvider({ children }: PropsWithChildren) {
  const [request, setRequest] = useState<DialogRequest | null>(null);

  const actions = useMemo<DialogActions>(() => {
    async function choose<Value extends string>(options: DialogOptions<Value>) {
      Keyboard.dismiss();
      const chosenValue = await new Promise<string | null>((resolve) =>
        setRequest((replacedRequest) => {
          if (replacedRequest?.resolve !== resolve) replacedRequest?.resolve(null);
          return { options, resolve };
        })
      );
      return options.choices.find(({ value }) => value === chosenValue)?.value ?? null;
    }

    async function confirm({ confirmLabel, isDestructive, ...options }: ConfirmOptions) {
      const variant = isDestructive ? 'danger' : 'primary';
      return (
        (await choose({
          ...options,
          choices: [{ value: 'confirm', label: confirmLabel, variant }],
        })) !== null
      );
    }

    return { choose, confirm };
  }, []);

  function closeDialog(value: string | null) {
    setRequest(null);
    request?.resolve(value);
  }

  return (
    <DialogContext value={actions}>
      {children}
      {request && <Dialog {...request.options} onClose={closeDialog} />}
    </DialogContext>
  );
}

export function useDialog(): DialogActions {
  return useRequiredContext(DialogContext, 'DialogProvider');
}
