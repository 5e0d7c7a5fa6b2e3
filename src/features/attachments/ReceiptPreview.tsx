import { Image } from 'expo-image';
import { type ReactNode, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Sheet } from '../../ui/Sheet';
import { Touchable } from '../../ui/Touchable';
import { ZoomableImage } from '../../ui/ZoomableImage';
import { CARD_CORNERS, SPACING } from '../../ui/theme';
import { useColors } from '../../ui/uiContext';
import { getStoredFileUri } from '../../workflows/files/storedFiles';
import { useServices } from '../shell/servicesContext';
import { type EditorAttachmentProps, useEditorAttachmentsQuery } from './queries';

const WINDOW_HEIGHT_FRACTION = 0.28;
const HEIGHT_WITH_KEYBOARD = 88;

/** The receipt at the top of the item editor. It shrinks while the keyboard is open, and a tap enlarges a page. */
export function ReceiptPreview(props: EditorAttachmentProps): ReactNode {
  const attachments = useEditorAttachmentsQuery(props).data ?? [];
  const { fileStorage } = useServices();
  const backgroundColor = useColors().surface;
  const fullHeight = useWindowDimensions().height * WINDOW_HEIGHT_FRACTION;
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const [openUri, setOpenUri] = useState<string | null>(null);
  const uris = attachments.map(({ filePath }) => getStoredFileUri(fileStorage, filePath));
  if (uris.length === 0) return null;

  return (
    <View style={[styles.frame, { backgroundColor, height: isKeyboardVisible ? HEIGHT_WITH_KEYBOARD : fullHeight }]}>
      {uris.map((uri, index) => (
        <Touchable
          key={uri}
          aria-label={`Open receipt page ${index + 1}`}
          onPress={() => setOpenUri(uri)}
          style={styles.page}
        >
          <Image source={uri} cachePolicy="memory" contentFit="contain" style={styles.page} />
        </Touchable>
      ))}
      {openUri !== null && (
        <Sheet title="Receipt" isScrollable={false} onClose={() => setOpenUri(null)}>
          <ZoomableImage uri={openUri} label="Receipt image" />
        </Sheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { ...CARD_CORNERS, flexDirection: 'row', gap: SPACING.sm, padding: SPACING.sm },
  page: { flex: 1 },
});
