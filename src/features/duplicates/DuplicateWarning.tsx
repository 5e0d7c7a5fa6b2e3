import type { ReactNode } from 'react';
import { ListRow } from '../../ui/ListRow';
import { ListSection } from '../../ui/ListSection';

type DuplicateWarningProps = {
  title: string;
  /** Describes the existing record. */
  caption: string;
  /** Present when the editor holds a receipt that the existing record could take. */
  onAttach?(): void;
  onOpenExisting(): void;
  onSaveAnyway(): void;
};

/** Replaces an editor's Save button. It is not a system alert, which would stay on screen after a relock. */
export function DuplicateWarning({
  title,
  caption,
  onAttach,
  onOpenExisting,
  onSaveAnyway,
}: DuplicateWarningProps): ReactNode {
  return (
    <ListSection>
      <ListRow symbol="exclamationmark.triangle" symbolColor="warning" title={title} subtitle={caption} />
      {onAttach && (
        <ListRow symbol="paperclip" title="Add receipt to existing" titleColor="accent" onPress={onAttach} />
      )}
      <ListRow symbol="arrow.up.right" title="Open existing" titleColor="accent" onPress={onOpenExisting} />
      <ListRow symbol="checkmark" title="Save anyway" titleColor="accent" onPress={onSaveAnyway} />
    </ListSection>
  );
}
