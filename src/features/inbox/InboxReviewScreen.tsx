import { type ReactNode, useState } from 'react';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';
import { CancelButton, EditorLoader } from '../editors/EditorScreen';
import { NewItemEditor } from '../items/NewItemEditor';
import { navigateBack } from '../shell/navigateBack';
import { useInboxQuery } from './queries';

export function InboxReviewScreen(): ReactNode {
  return (
    <EditorLoader query={useInboxQuery()}>
      {({ captures }) => <InboxReview unfiledIds={captures.map((capture) => capture.captureId)} />}
    </EditorLoader>
  );
}

/** Opens each capture in the item editor, one after another. */
function InboxReview({ unfiledIds }: { unfiledIds: string[] }): ReactNode {
  // The queue is fixed when the screen opens, so that "12 of 60" counts up while the Inbox shrinks.
  const [queuedIds] = useState(unfiledIds);
  const [index, setIndex] = useState(0);
  const captureId = queuedIds[index];
  const nextIndex = queuedIds.findIndex((id, queueIndex) => queueIndex > index && unfiledIds.includes(id));
  const isLast = nextIndex === -1;

  function openNext(): void {
    if (isLast) navigateBack();
    else setIndex(nextIndex);
  }

  if (captureId === undefined) {
    const message =
      unfiledIds.length > 0
        ? 'What you skipped is still in the Inbox, with anything you typed.'
        : 'The Inbox is empty.';
    return (
      <Screen
        title="Review"
        headerLeft={<CancelButton />}
        footer={<Button variant="filled" label="Done" onPress={navigateBack} />}
      >
        <EmptyState symbol="checkmark.circle" title="That’s all of them" message={message} />
      </Screen>
    );
  }
  return (
    <NewItemEditor
      key={captureId}
      request={{ captureId }}
      title={`${index + 1} of ${queuedIds.length}`}
      saveLabel={isLast ? 'Save' : 'Save and next'}
      // Skip unmounts the editor and so keeps its draft. Going back from the last one would ask to discard it.
      headerRight={
        <Button variant="plain" label="Skip" onPress={() => setIndex(isLast ? queuedIds.length : nextIndex)} />
      }
      onDone={openNext}
    />
  );
}
