import { type ReactNode, useEffect, useState } from 'react';
import { z } from 'zod';
import { Button } from '../../ui/Button';
import { ListRow } from '../../ui/ListRow';
import { ListSection } from '../../ui/ListSection';
import { Screen } from '../../ui/Screen';
import { type ImportPreview, previewPickedFile, previewSharedFile } from '../../workflows/imports/importPreview';
import { useServices } from '../shell/servicesContext';
import { optionalTextParam, useRouteParams } from '../shell/useRouteParams';
import { PreviewStep } from './preview/PreviewStep';
import { useImportTask } from './useImportTask';

const paramsSchema = z.object({ uri: optionalTextParam });

function ImportFlow({ sharedUri }: { sharedUri?: string }): ReactNode {
  const services = useServices();
  const [preview, setPreview] = useState<ImportPreview | null>(null);
  const { runTask, isRunning, progressCard } = useImportTask('Reading the file', 'Couldn’t import this file');

  useEffect(() => {
    if (sharedUri) runTask(async (onProgress) => setPreview(await previewSharedFile(services, sharedUri, onProgress)));
  }, [sharedUri, services, runTask]);

  function chooseFile(): void {
    runTask(async (onProgress) => setPreview(await previewPickedFile(services, onProgress)));
  }

  if (preview) return <PreviewStep preview={preview} onChange={setPreview} onBack={() => setPreview(null)} />;
  return (
    <Screen
      title="Statements and imports"
      footer={
        progressCard ?? (
          <Button variant="filled" symbol="folder" label="Choose a file" isBusy={isRunning} onPress={chooseFile} />
        )
      }
    >
      <ListSection footer="The file is read on this iPhone and isn’t kept. Nothing is recorded until you confirm it.">
        <ListRow
          symbol="creditcard"
          title="Find what you forgot to record"
          subtitle="Download your card or bank activity as a CSV, OFX or QFX file. No bank login is needed here."
        />
        <ListRow
          symbol="square.and.arrow.down"
          title="Bring your expenses and income"
          subtitle="From Expensify, QuickBooks Self-Employed, Smart Receipts or your own spreadsheet, saved as CSV."
        />
        <ListRow
          symbol="car"
          title="Bring your trips"
          subtitle="From MileIQ, Everlance or your own log, saved as CSV."
        />
      </ListSection>
    </Screen>
  );
}

export function ImportScreen(): ReactNode {
  const { uri } = useRouteParams(paramsSchema);
  return <ImportFlow key={uri} sharedUri={uri} />;
}
