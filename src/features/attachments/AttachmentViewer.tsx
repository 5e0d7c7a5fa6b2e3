import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { joinCaption } from '../../domain/text/formatting';
import type { SymbolName } from '../../services/controls';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Icon } from '../../ui/Icon';
import { Sheet } from '../../ui/Sheet';
import { Touchable } from '../../ui/Touchable';
import { ZoomableImage } from '../../ui/ZoomableImage';
import { type ColorName, SPACING } from '../../ui/theme';
import { rotateAttachment } from '../../workflows/attachments/editAttachment';
import type { EditorAttachment } from '../../workflows/attachments/listEditorAttachments';
import { previewAttachment, shareAttachment } from '../../workflows/attachments/openAttachment';
import { QueryView } from '../shell/QueryView';
import { useServices } from '../shell/servicesContext';
import { describeUndrawable } from './describeUndrawable';
import { canDrawAttachment, useDeleteAttachmentMutation, usePageImageQuery } from './queries';

/** `pageIndex` is above 0 only within a PDF. */
type ViewerPosition = { attachmentIndex: number; pageIndex: number };

type ToolbarButtonProps = {
  symbol: SymbolName;
  label: string;
  color?: ColorName;
  isDisabled?: boolean;
  onPress(): void;
};

function ToolbarButton({ symbol, label, color, isDisabled, onPress }: ToolbarButtonProps): ReactNode {
  return (
    <Touchable aria-label={label} disabled={isDisabled} onPress={() => onPress()} style={styles.toolbarButton}>
      <Icon name={symbol} color={isDisabled ? 'outline' : color} />
    </Touchable>
  );
}

function AttachmentActions({ attachment, onDeleted }: { attachment: EditorAttachment; onDeleted(): void }): ReactNode {
  const services = useServices();
  const rotateMutation = useMutation({
    mutationFn: (id: string) => rotateAttachment(services, id),
    meta: { errorTitle: 'Couldn’t rotate this' },
  });
  const shareMutation = useMutation({
    mutationFn: () => shareAttachment(services, attachment),
    meta: { errorTitle: 'Couldn’t share this' },
  });
  const deleteMutation = useDeleteAttachmentMutation();
  const isAbsent = attachment.fileStatus !== 'present';
  // After a rotation, `attachment` is the replaced record until the list has refetched.
  const isRotating = rotateMutation.variables === attachment.id && !rotateMutation.isError;

  function removeAttachment(): void {
    deleteMutation.mutate(attachment.id);
    onDeleted();
  }

  return (
    <View style={styles.actions}>
      {attachment.type === 'image' && (
        <ToolbarButton
          symbol="rotate.right"
          label="Rotate"
          isDisabled={isAbsent || isRotating}
          onPress={() => rotateMutation.mutate(attachment.id)}
        />
      )}
      <ToolbarButton
        symbol="square.and.arrow.up"
        label="Share"
        isDisabled={isAbsent || isRotating || shareMutation.isPending}
        onPress={shareMutation.mutate}
      />
      <ToolbarButton symbol="trash" label="Remove" color="danger" isDisabled={isRotating} onPress={removeAttachment} />
    </View>
  );
}

function UndrawableContent({ attachment }: { attachment: EditorAttachment }): ReactNode {
  const services = useServices();
  const { mutate: openPreview } = useMutation({
    mutationFn: () => previewAttachment(services, attachment),
    meta: { errorTitle: 'Couldn’t open this file' },
  });
  const canOpen =
    attachment.fileStatus === 'present' && attachment.problem !== 'empty' && attachment.problem !== 'damaged';
  return (
    <EmptyState {...describeUndrawable(attachment)}>
      {canOpen && <Button label="Open file" onPress={openPreview} />}
    </EmptyState>
  );
}

type ViewerSheetProps = {
  attachment: EditorAttachment;
  attachmentCount: number;
  position: ViewerPosition;
  onNavigate(position: ViewerPosition): void;
  onClose(): void;
};

function ViewerSheet({ attachment, attachmentCount, position, onNavigate, onClose }: ViewerSheetProps): ReactNode {
  const { attachmentIndex, pageIndex } = position;
  const pageQuery = usePageImageQuery(attachment, pageIndex);
  const pageCount = pageQuery.data?.pageCount ?? pageIndex + 1;
  const previous =
    pageIndex > 0
      ? { attachmentIndex, pageIndex: pageIndex - 1 }
      : { attachmentIndex: attachmentIndex - 1, pageIndex: 0 };
  const next =
    pageIndex + 1 < pageCount
      ? { attachmentIndex, pageIndex: pageIndex + 1 }
      : { attachmentIndex: attachmentIndex + 1, pageIndex: 0 };
  const title = joinCaption(
    attachmentCount > 1 ? `Receipt ${attachmentIndex + 1} of ${attachmentCount}` : 'Receipt',
    pageQuery.data && pageCount > 1 && `Page ${pageIndex + 1} of ${pageCount}`,
  );

  return (
    <Sheet title={title} isScrollable={false} onClose={onClose}>
      <View style={styles.toolbar}>
        {(attachmentCount > 1 || pageCount > 1) && (
          <>
            <ToolbarButton
              symbol="chevron.left"
              label="Previous page"
              isDisabled={previous.attachmentIndex < 0}
              onPress={() => onNavigate(previous)}
            />
            <ToolbarButton
              symbol="chevron.right"
              label="Next page"
              isDisabled={pageQuery.isLoading || next.attachmentIndex === attachmentCount}
              onPress={() => onNavigate(next)}
            />
          </>
        )}
        <AttachmentActions attachment={attachment} onDeleted={onClose} />
      </View>
      {canDrawAttachment(attachment) ? (
        <QueryView query={pageQuery}>
          {({ imageUri }) => <ZoomableImage key={imageUri} uri={imageUri} label="Receipt image" />}
        </QueryView>
      ) : (
        <UndrawableContent attachment={attachment} />
      )}
    </Sheet>
  );
}

type AttachmentViewerProps = { attachments: EditorAttachment[]; initialIndex: number; onClose(): void };

/** Steps through every page of `attachments`, and zooms, rotates, shares or removes one. */
export function AttachmentViewer({ attachments, initialIndex, onClose }: AttachmentViewerProps): ReactNode {
  const [position, setPosition] = useState<ViewerPosition>({ attachmentIndex: initialIndex, pageIndex: 0 });
  const attachment = attachments[position.attachmentIndex];
  // Sync can remove an attachment while it is open.
  if (attachment === undefined && position.attachmentIndex > 0) setPosition({ attachmentIndex: 0, pageIndex: 0 });
  return (
    attachment && (
      <ViewerSheet
        attachment={attachment}
        attachmentCount={attachments.length}
        position={position}
        onNavigate={setPosition}
        onClose={onClose}
      />
    )
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', gap: SPACING.sm, paddingBottom: SPACING.sm, paddingHorizontal: SPACING.sm },
  toolbarButton: { alignItems: 'center', justifyContent: 'center' },
  actions: { flex: 1, flexDirection: 'row', gap: SPACING.sm, justifyContent: 'flex-end' },
});
