import { useEffect, useEffectEvent } from 'react';
import { recoverScannedPages } from '../../workflows/capture/captureReceipt';
import { importSharedFiles } from '../../workflows/capture/importSharedFiles';
import { readInbox } from '../../workflows/capture/readCapture';
import { useServices } from '../shell/servicesContext';
import { useAppStatus } from '../shell/useAppStatus';
import { useFinishImport } from './useFinishImport';

/** Each time the app becomes active, stores the shared files and any leftover scan, then reads the Inbox. */
export function useIncomingCaptures(): void {
  const services = useServices();
  const finishImport = useEffectEvent(useFinishImport());
  const isActive = useAppStatus() === 'active';
  useEffect(() => {
    if (!isActive) return;
    importSharedFiles(services).then((result) => finishImport(result), console.warn);
    recoverScannedPages(services)
      .then(() => readInbox(services))
      .catch(console.warn);
  }, [isActive, services]);
}
