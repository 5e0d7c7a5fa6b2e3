import { type ReactNode, useSyncExternalStore } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, Text, View } from 'react-native';
import { COLORS_BY_SCHEME } from '../../src/ui/theme';
import type { FakeDialogs } from './dialogs';

/** Draws the open alert or action sheet. */
export function DialogHost({ dialogs }: { dialogs: FakeDialogs }): ReactNode {
  const dialog = useSyncExternalStore(dialogs.addListener, dialogs.getOpenDialog);
  if (!dialog) return null;
  const buttons = [...(dialog.actions ?? []), { label: dialog.cancelLabel, isDestructive: false }];
  return (
    <Modal transparent>
      <View style={styles.backdrop}>
        <ScrollView testID="dialog" style={styles.dialog}>
          <Text style={styles.title}>{dialog.title}</Text>
          {dialog.message ? <Text style={styles.message}>{dialog.message}</Text> : null}
          {buttons.map(({ label, isDestructive }, index) => (
            <Pressable key={index} role="button" onPress={() => dialog.pressButton(label)} style={styles.button}>
              <Text style={[styles.buttonLabel, isDestructive && styles.destructiveLabel]}>{label}</Text>
            </Pressable>
          ))}
        </ScrollView>
      </View>
    </Modal>
  );
}

const colors = COLORS_BY_SCHEME.dark;

const styles = StyleSheet.create({
  backdrop: { alignItems: 'center', backgroundColor: '#0009', flex: 1, justifyContent: 'center' },
  dialog: { backgroundColor: colors.surfaceRaised, borderRadius: 20, flexGrow: 0, width: 290 },
  title: { color: colors.textPrimary, fontSize: 17, fontWeight: '600', padding: 16, textAlign: 'center' },
  message: { color: colors.textPrimary, fontSize: 14, marginTop: -8, padding: 16, paddingTop: 0, textAlign: 'center' },
  button: { borderColor: colors.surface, borderTopWidth: 1, padding: 13 },
  buttonLabel: { color: colors.accent, fontSize: 17, textAlign: 'center' },
  destructiveLabel: { color: colors.danger },
});
