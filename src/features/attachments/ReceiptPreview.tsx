import { Image } from 'expo-image';
import { type ReactNode, useState } from 'react';
import { Keyboard, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { formatCount } from '../../domain/text/formatting';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';
import { CARD_CORNERS, SPACING } from '../../ui/theme';
import { useColors } from '../../ui/uiContext';
import type { EditorAttachment } from '../../workflows/attachments/listEditorAttachments';
import { AttachmentViewer } from './AttachmentViewer';
import { describeUndrawable } from './describeUndrawable';
import { canDrawAttachment, type EditorAttachmentProps, useEditorAttachmentsQuery, usePageImageQuery } from './queries';

const WINDOW_HEIGHT_FRACTION = 0.28;
const COMPACT_HEIGHT = 96;
const MIN_TILE_WIDTH = 120;

type TileProps = { attachment: EditorAttachment; label: string; onPress(): void };

function ImageTile({ attachment, label, onPress }: TileProps): ReactNode {
  const firstPage = usePageImageQuery(attachment, 0).data;
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.tile}>
      <Image source={firstPage?.imageUri} cachePolicy="memory" contentFit="contain" style={styles.image} />
      {attachment.type === 'pdf' && (
        <Text variant="caption" numberOfLines={1}>
          {firstPage ? `PDF · ${formatCount(firstPage.pageCount, 'page')}` : 'PDF'}
        </Text>
      )}
    </Touchable>
  );
}

function UndrawableTile({ attachment, label, onPress }: TileProps): ReactNode {
  const { symbol, title } = describeUndrawable(attachment);
  return (
    <Touchable aria-label={`${label}, ${title}`} onPress={onPress} style={styles.tile}>
      <Icon name={symbol} size={28} color="textSecondary" />
      {attachment.fileName !== null && (
        <Text variant="secondary" color="textPrimary" isCentered numberOfLines={1} style={styles.text}>
          {attachment.fileName}
        </Text>
      )}
      <Text variant="caption" isCentered numberOfLines={2} style={styles.text}>
        {title}
      </Text>
    </Touchable>
  );
}

/** The attachments at the top of the item editor. It shrinks while the keyboard is open, and a tap opens the viewer. */
export function ReceiptPreview(props: EditorAttachmentProps): ReactNode {
  const query = useEditorAttachmentsQuery(props);
  const attachments = (query.data ?? []).filter(({ type }) => type !== 'audio');
  const backgroundColor = useColors().surface;
  const { height, fontScale } = useWindowDimensions();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const [openIndex, setOpenIndex] = useState<number | null>(null);
  // The frame of an expected capture is reserved, so that the fields beneath it do not move once it has loaded.
  const isCaptureLoading = query.isPending && props.captureIds.length > 0;
  if (attachments.length === 0 && !isCaptureLoading) return null;
  const isFullHeight = !isKeyboardVisible && (isCaptureLoading || attachments.some(canDrawAttachment));

  function openViewer(index: number): void {
    Keyboard.dismiss();
    setOpenIndex(index);
  }

  return (
    <View
      style={[
        styles.frame,
        {
          backgroundColor,
          height: isFullHeight ? height * WINDOW_HEIGHT_FRACTION : COMPACT_HEIGHT * (isKeyboardVisible ? 1 : fontScale),
        },
      ]}
    >
      <ScrollView horizontal keyboardShouldPersistTaps="handled" contentContainerStyle={styles.tiles}>
        {attachments.map((attachment, index) => {
          const Tile = canDrawAttachment(attachment) ? ImageTile : UndrawableTile;
          return (
            <Tile
              key={attachment.id}
              attachment={attachment}
              label={`Open receipt page ${index + 1}`}
              onPress={() => openViewer(index)}
            />
          );
        })}
      </ScrollView>
      {openIndex !== null && (
        <AttachmentViewer attachments={attachments} initialIndex={openIndex} onClose={() => setOpenIndex(null)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { ...CARD_CORNERS, overflow: 'hidden' },
  tiles: { flexGrow: 1, gap: SPACING.sm, padding: SPACING.sm },
  tile: { alignItems: 'center', flexGrow: 1, gap: SPACING.xs, justifyContent: 'center', width: MIN_TILE_WIDTH },
  image: { alignSelf: 'stretch', flex: 1 },
  text: { alignSelf: 'stretch' },
});
