import { ActionSheetIOS, Alert, type AlertButton } from 'react-native';
import { NativeSupport } from '../../modules/native-support';
import type { Dialogs } from '../services/dialogs';

const pendingResolvers = new Set<(value: null) => void>();

/** Calls `present`, and resolves with the value that it passes to `settle`, or with null after `dismissAll`. */
function trackDialog<Value>(present: (settle: (value: Value | null) => void) => void): Promise<Value | null> {
  return new Promise((resolve) => {
    pendingResolvers.add(resolve);
    present((value) => {
      pendingResolvers.delete(resolve);
      resolve(value);
    });
  });
}

export const dialogs: Dialogs = {
  showAlert({ title, message, actions = [], cancelLabel }) {
    return trackDialog((settle) => {
      const buttons = actions.map(({ label, value, isDestructive }): AlertButton => ({
        text: label,
        style: isDestructive ? 'destructive' : 'default',
        onPress: () => settle(value),
      }));
      Alert.alert(title, message, [...buttons, { text: cancelLabel, style: 'cancel', onPress: () => settle(null) }]);
    });
  },

  showActionSheet({ title, message, actions = [], cancelLabel }) {
    return trackDialog((settle) => {
      ActionSheetIOS.showActionSheetWithOptions(
        {
          title,
          message,
          options: [...actions.map((action) => action.label), cancelLabel],
          cancelButtonIndex: actions.length,
          destructiveButtonIndex: actions.flatMap((action, index) => (action.isDestructive ? [index] : [])),
        },
        (index) => settle(actions[index]?.value ?? null),
      );
    });
  },

  dismissAll() {
    NativeSupport.dismissSystemViews().catch(console.warn);
    for (const resolve of pendingResolvers) resolve(null);
    pendingResolvers.clear();
  },
};
