import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { joinCaption } from '../../domain/text/formatting';
import { Button, IconButton } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Sheet } from '../../ui/Sheet';
import { ZoomableImage } from '../../ui/ZoomableImage';
import { SPACING } from '../../ui/theme';
import type { EditorAttachment } from '../../workflows/attachments/listEditorAttachments';
import { previewAttachment } from '../../workflows/attachments/openAttachment';
import { QueryView } from '../shell/QueryView';
import { useServices } from '../shell/servicesContext';
import { AttachmentActions } from './AttachmentActions';
import { describeUndrawable } from './describeUndrawable';
import { canDrawAttachment, usePageImageQuery } from './queries';

/** `pageIndex` is above 0 only within a PDF. */
type ViewerPosition = { attachmentIndex: number; pageIndex: number };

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
  const previousPosition =
    pageIndex > 0
      ? { attachmentIndex, pageIndex: pageIndex - 1 }
      : { attachmentIndex: attachmentIndex - 1, pageIndex: 0 };
  const nextPosition =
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
            <IconButton
              symbol="chevron.left"
              label="Previous page"
              isDisabled={previousPosition.attachmentIndex < 0}
              onPress={() => onNavigate(previousPosition)}
            />
            <IconButton
              symbol="chevron.right"
              label="Next page"
              isDisabled={pageQuery.isLoading || nextPosition.attachmentIndex === attachmentCount}
              onPress={() => onNavigate(nextPosition)}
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
});
