import { Alert } from 'react-native';
import { common } from '../i18n/common.ts';
import type { ConfirmOptions } from './confirm-options.ts';

/** Asks before something that cannot be undone. Resolves to false when the cook backs out. */
export function confirm({
  title,
  message,
  confirmLabel,
  cancelLabel,
  destructive,
}: ConfirmOptions): Promise<boolean> {
  return new Promise((resolve) => {
    Alert.alert(
      title,
      message,
      [
        { text: cancelLabel ?? common.t('cancel'), style: 'cancel', onPress: () => resolve(false) },
        { text: confirmLabel, style: destructive ? 'destructive' : 'default', onPress: () => resolve(true) },
      ],
      { cancelable: true, onDismiss: () => resolve(false) },
    );
  });
}

/** The system draws the dialog on a phone. */
export function ConfirmHost(): null {
  return null;
}
