import { ActionSheetIOS, Alert, type AlertButton } from 'react-native';
import type { Dialogs } from '../services/dialogs';

export const dialogs: Dialogs = {
  showAlert({ title, message, actions = [], cancelLabel }) {
    return new Promise((resolve) => {
      const buttons = actions.map(({ label, value, isDestructive }): AlertButton => ({
        text: label,
        style: isDestructive ? 'destructive' : 'default',
        onPress: () => resolve(value),
      }));
      Alert.alert(title, message, [...buttons, { text: cancelLabel, style: 'cancel', onPress: () => resolve(null) }]);
    });
  },

  showActionSheet({ title, message, actions = [], cancelLabel }) {
    return new Promise((resolve) => {
      ActionSheetIOS.showActionSheetWithOptions(
        {
          title,
          message,
          options: [...actions.map((action) => action.label), cancelLabel],
          cancelButtonIndex: actions.length,
          destructiveButtonIndex: actions.flatMap((action, index) => (action.isDestructive ? [index] : [])),
        },
        (index) => resolve(actions[index]?.value ?? null),
      );
    });
  },
};
