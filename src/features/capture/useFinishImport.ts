import { formatCount } from '../../domain/text/formatting';
import type { ImportFailure, ImportResult } from '../../workflows/capture/importFiles';
import { readInbox } from '../../workflows/capture/readCapture';
import { useServices } from '../shell/servicesContext';
import { useOpenStatementMutation } from './statementQueries';

/** Gives one paragraph for each cause, after the names of its files. */
function describeFailures(failures: ImportFailure[]): string {
  const messages = [...new Set(failures.map((failure) => failure.message))];
  return messages
    .map((message) => {
      const fileNames = failures
        .filter((failure) => failure.message === message)
        .flatMap(({ fileName }) => fileName ?? []);
      return fileNames.length > 0 ? `${fileNames.join(', ')}: ${message}` : message;
    })
    .join('\n\n');
}

/** Returns a function that reports the failures of an import, opens its first statement and starts background OCR. */
export function useFinishImport(): (result: ImportResult) => void {
  const services = useServices();
  const { mutate: openStatement } = useOpenStatementMutation();
  return ({ failures, statements: [firstStatement] }) => {
    if (failures.length > 0) {
      const title = `Couldn’t add ${formatCount(failures.length, 'file')}`;
      void services.dialogs.showAlert({ title, message: describeFailures(failures), cancelLabel: 'OK' });
    }
    if (firstStatement) openStatement(firstStatement);
    readInbox(services).catch(console.warn);
  };
}
