import { useMutation } from '@tanstack/react-query';
import { type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../ui/Button';
import { SPACING } from '../../ui/theme';
import { rotateAttachment } from '../../workflows/attachments/editAttachment';
import type { EditorAttachment } from '../../workflows/attachments/listEditorAttachments';
import { shareAttachment } from '../../workflows/attachments/openAttachment';
import { useServices } from '../shell/servicesContext';
import { useDeleteAttachmentMutation } from './queries';

export function AttachmentActions({
  attachment,
  onDeleted,
}: {
  attachment: EditorAttachment;
  onDeleted(): void;
}): ReactNode {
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
        <IconButton
          symbol="rotate.right"
          label="Rotate"
          isDisabled={isAbsent || isRotating}
          onPress={() => rotateMutation.mutate(attachment.id)}
        />
      )}
      <IconButton
        symbol="square.and.arrow.up"
        label="Share"
        isDisabled={isAbsent || isRotating || shareMutation.isPending}
        onPress={shareMutation.mutate}
      />
      <IconButton symbol="trash" label="Remove" color="danger" isDisabled={isRotating} onPress={removeAttachment} />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flex: 1, flexDirection: 'row', gap: SPACING.sm, justifyContent: 'flex-end' },
});
