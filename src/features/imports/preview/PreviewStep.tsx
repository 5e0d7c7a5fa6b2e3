import { type ReactNode, useState } from 'react';
import type { ColumnMapping } from '../../../domain/imports/reading/columns';
import { findMappingQuestion } from '../../../domain/imports/reading/proposeMapping';
import { Banner } from '../../../ui/Banner';
import { buildImportPreview, type ImportPreview } from '../../../workflows/imports/importPreview';
import { type PreparedImport, prepareImport } from '../../../workflows/imports/prepareImport';
import { useServices } from '../../shell/servicesContext';
import { StepScreen } from '../StepScreen';
import { ItemImportStep } from '../appExports/ItemImportStep';
import { TripImportStep } from '../appExports/TripImportStep';
import { ReconcileStep } from '../statements/ReconcileStep';
import { useImportTask } from '../useImportTask';
import { MappingFields } from './MappingFields';
import { PreviewList, PreviewSummary } from './PreviewList';
import { usePaymentLabelChoice } from './usePaymentLabelChoice';

type PreviewStepProps = { preview: ImportPreview; onChange(preview: ImportPreview): void; onBack(): void };

/** Shows how the file is read, asks what is ambiguous, and then gives way to the step for its content. */
export function PreviewStep({ preview, onChange, onBack }: PreviewStepProps): ReactNode {
  const { file, mapping, rows } = preview;
  const services = useServices();
  const task = useImportTask('Reading the file', 'Couldn’t continue');
  const { paymentLabel, paymentLabelRow } = usePaymentLabelChoice(file.accountLastFour);
  const [prepared, setPrepared] = useState<PreparedImport | null>(null);

  if (prepared) {
    const returnToPreview = (): void => setPrepared(null);
    if ('statement' in prepared) return <ReconcileStep statement={prepared.statement} onBack={returnToPreview} />;
    if ('items' in prepared) return <ItemImportStep rows={prepared.items} onBack={returnToPreview} />;
    return <TripImportStep rows={prepared.trips} onBack={returnToPreview} />;
  }

  function changeMapping(changedMapping: ColumnMapping): void {
    task.runTask(async (onProgress) => onChange(await buildImportPreview(file, changedMapping, onProgress)));
  }

  function acceptPreview(): void {
    task.runTask(async (onProgress) => setPrepared(await prepareImport(services, preview, paymentLabel, onProgress)));
  }

  const isStatement = mapping.contentType === 'statement';
  const question = findMappingQuestion(file, mapping);
  const hasRows = rows !== null && rows.moneyRows.length + rows.tripRows.length > 0;
  return (
    <StepScreen
      title={question?.topic === 'columns' ? 'Match the columns' : 'Preview'}
      onBack={onBack}
      task={task}
      actions={[{ label: isStatement ? 'Find matches' : 'Continue', onPress: acceptPreview, isDisabled: !hasRows }]}
    >
      <PreviewList preview={preview}>
        <>
          {question && <Banner symbol="questionmark.circle" message={question.message} />}
          {hasRows && <PreviewSummary rows={rows} layoutName={file.layout?.name} />}
          <MappingFields file={file} mapping={mapping} onChange={changeMapping}>
            {isStatement && paymentLabelRow}
          </MappingFields>
        </>
      </PreviewList>
    </StepScreen>
  );
}
