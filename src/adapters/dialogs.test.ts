import { ActionSheetIOS, Alert } from 'react-native';
import { NativeSupport } from '../../modules/native-support';
import { dialogs } from './dialogs';

jest.mock('react-native', () => ({
  ActionSheetIOS: { showActionSheetWithOptions: jest.fn() },
  Alert: { alert: jest.fn() },
}));
jest.mock('expo', () => ({ requireNativeModule: () => ({ dismissSystemViews: jest.fn(async () => {}) }) }));

const OPTIONS = { title: 'Staples', actions: [{ label: 'Delete', value: 'delete' }], cancelLabel: 'Cancel' };

beforeEach(() => jest.clearAllMocks());

test('resolves an alert with the value of the pressed button', async () => {
  Alert.alert.mockImplementationOnce((_title, _message, buttons) => buttons[0].onPress());

  expect(await dialogs.showAlert(OPTIONS)).toBe('delete');
});

test('resolves an action sheet with null for its cancel button', async () => {
  ActionSheetIOS.showActionSheetWithOptions.mockImplementationOnce((options, callback) =>
    callback(options.cancelButtonIndex),
  );

  expect(await dialogs.showActionSheet(OPTIONS)).toBeNull();
});

test('dismissAll resolves every open dialog with null', async () => {
  const results = Promise.all([dialogs.showAlert(OPTIONS), dialogs.showActionSheet(OPTIONS)]);

  dialogs.dismissAll();

  expect(await results).toEqual([null, null]);
});

test('dismissAll dismisses the system views when no dialog is open, because a share sheet may be', () => {
  dialogs.dismissAll();

  expect(NativeSupport.dismissSystemViews).toHaveBeenCalledTimes(1);
});
