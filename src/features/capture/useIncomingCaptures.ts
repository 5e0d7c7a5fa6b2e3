import { useEffect, useEffectEvent } from 'react';
import type { AppStatus } from '../../services/appState';
import { recoverScannedPages } from '../../workflows/capture/captureReceipt';
import { importSharedFiles } from '../../workflows/capture/importSharedFiles';
import { readInbox } from '../../workflows/capture/readCapture';
import { useServices } from '../shell/servicesContext';
import { useFinishImport } from './useFinishImport';

/** Each time the app becomes active, stores the shared files and any leftover scan, then reads the Inbox. */
export function useIncomingCaptures(): void {
  const services = useServices();
  const finishImport = useFinishImport();
  const importIfActive = useEffectEvent((status: AppStatus) => {
    if (status !== 'active') return;
    importSharedFiles(services).then(finishImport).catch(console.warn);
    recoverScannedPages(services)
      .then(() => readInbox(services))
      .catch(console.warn);
  });

  useEffect(() => {
    importIfActive(services.appState.getStatus());
    return services.appState.addListener((status) => importIfActive(status));
  }, [services]);
}
