import type { ReactNode } from 'react';
import { FILE_PROBLEMS } from '../../domain/export/packageContent';
import { formatFileSize, joinCaption } from '../../domain/text/formatting';
import { Banner } from '../../ui/Banner';
import { ListRow } from '../../ui/ListRow';
import { ListSection } from '../../ui/ListSection';
import type { ExportRequest, ExportResult } from '../../workflows/export/exportYear';
import { useHiddenBusinesses } from '../lock/queries';

const MAX_LISTED_FILE_COUNT = 100;

export function ExportOutcome({ request, result }: { request: ExportRequest; result: ExportResult }): ReactNode {
  const isUnlocked = useHiddenBusinesses(request.businessIds)?.length === 0;
  if (!isUnlocked) return null;

  const { fileName, sizeBytes, problemFiles, isDelivered } = result;
  // iOS does not report whether the owner sent the file or closed the share sheet.
  const action = request.destination === 'directory' ? 'Saved' : 'Exported';
  const unlistedCount = problemFiles.length - MAX_LISTED_FILE_COUNT;
  return (
    <>
      {isDelivered && <Banner tone="income" message={`${action} ${fileName} (${formatFileSize(sizeBytes)}).`} />}
      {problemFiles.length > 0 && (
        <ListSection
          title="Receipts that aren’t ready"
          footer={unlistedCount > 0 ? `The package names ${unlistedCount} more.` : undefined}
        >
          {problemFiles.slice(0, MAX_LISTED_FILE_COUNT).map(({ packagePath, itemSummary, businessName, problem }) => (
            <ListRow
              key={packagePath}
              symbol={problem === 'downloading' ? 'icloud.and.arrow.down' : 'exclamationmark.triangle'}
              symbolColor="warning"
              title={itemSummary}
              subtitle={joinCaption(businessName, FILE_PROBLEMS[problem])}
            />
          ))}
        </ListSection>
      )}
    </>
  );
}
