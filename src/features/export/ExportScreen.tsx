import { type ReactNode, useState } from 'react';
import type { BusinessName } from '../../domain/businesses/business';
import { formatDateRange } from '../../domain/dates/calendarDate';
import { getYearRange } from '../../domain/dates/periods';
import { Button } from '../../ui/Button';
import { ChipRow } from '../../ui/Chip';
import { ListRow } from '../../ui/ListRow';
import { ListSection } from '../../ui/ListSection';
import { ProgressCard } from '../../ui/ProgressBar';
import { Screen } from '../../ui/Screen';
import type { BusinessScope } from '../../workflows/businesses/businessScope';
import type { ExportRequest } from '../../workflows/export/exportYear';
import type { YearRequest } from '../../workflows/reports/loadJournals';
import { YearChip } from '../businesses/YearChip';
import { ChecklistSummaryRow } from '../checklist/ChecklistSummaryRow';
import { useUnlockMutation } from '../lock/queries';
import { ScopeLoader } from '../reports/ScopeLoader';
import { useYearRequest } from '../reports/reportRoutes';
import { ExportOutcome } from './ExportOutcome';
import { type ExportController, useExport } from './useExport';

const FORMAT_OPTIONS = [
  {
    format: 'package',
    symbol: 'shippingbox',
    title: 'Full package',
    subtitle: 'Summary, spreadsheet, mileage log and every receipt. Opens in any browser, without this app.',
  },
  {
    format: 'spreadsheet',
    symbol: 'tablecells',
    title: 'Spreadsheet only',
    subtitle: 'One Excel file, without receipts.',
  },
] as const;

export function ExportScreen(): ReactNode {
  // A relock reloads the scope and so unmounts the form. The export must outlive that.
  const controller = useExport();
  return <ScopeLoader>{(scope) => <ExportForm scope={scope} controller={controller} />}</ScopeLoader>;
}

type BusinessChoicesProps = { scope: BusinessScope; request: YearRequest; onChange(businessIds: string[]): void };

function BusinessChoices({ scope, request: { businessIds, year }, onChange }: BusinessChoicesProps): ReactNode {
  const { mutate: unlock } = useUnlockMutation();
  const toggleBusiness = ({ id }: BusinessName): void =>
    onChange(businessIds.includes(id) ? businessIds.filter((otherId) => otherId !== id) : [...businessIds, id]);
  return (
    <ListSection title="Businesses" footer={businessIds.length === 0 ? 'Choose at least one business.' : undefined}>
      {scope.visibleBusinesses.map((business) => (
        <ListRow
          key={business.id}
          symbol="briefcase"
          title={business.name}
          subtitle={formatDateRange(getYearRange(year, business.fiscalStartMonth))}
          isChecked={businessIds.includes(business.id)}
          isMultiSelect
          onPress={() => toggleBusiness(business)}
        />
      ))}
      {scope.lockedBusinesses.map((business) => (
        <ListRow
          key={business.id}
          symbol="lock"
          title={business.name}
          subtitle="Unlock to include it"
          onPress={() => {
            toggleBusiness(business);
            unlock([business]);
          }}
        />
      ))}
    </ListSection>
  );
}

function ExportForm({ scope, controller }: { scope: BusinessScope; controller: ExportController }): ReactNode {
  const { progress, outcome, startExport, cancelExport } = controller;
  const { year, businessIds: initialBusinessIds } = useYearRequest(scope);
  const [chosenBusinessIds, setChosenBusinessIds] = useState(initialBusinessIds);
  const [format, setFormat] = useState<ExportRequest['format']>('package');
  const businessIds = scope.visibleBusinesses.map(({ id }) => id).filter((id) => chosenBusinessIds.includes(id));
  const request = { businessIds, year };

  const buttons = (
    <>
      <Button
        variant="filled"
        label={`Share ${format}`}
        symbol="square.and.arrow.up"
        isDisabled={businessIds.length === 0}
        onPress={() => startExport({ ...request, format, destination: 'shareSheet' })}
      />
      <Button
        variant="plain"
        label="Save to Files"
        isDisabled={businessIds.length === 0}
        onPress={() => startExport({ ...request, format, destination: 'directory' })}
      />
    </>
  );
  return (
    <Screen
      title="Send to accountant"
      footer={progress ? <ProgressCard {...progress} onCancel={cancelExport} /> : buttons}
    >
      {outcome && <ExportOutcome {...outcome} />}
      <ChipRow>
        <YearChip scope={scope} year={year} />
      </ChipRow>
      <BusinessChoices scope={scope} request={request} onChange={setChosenBusinessIds} />
      <ListSection title="What to send">
        {FORMAT_OPTIONS.map(({ format: optionFormat, ...row }) => (
          <ListRow
            key={optionFormat}
            {...row}
            isChecked={optionFormat === format}
            onPress={() => setFormat(optionFormat)}
          />
        ))}
      </ListSection>
      {businessIds.length > 0 && (
        <ListSection>
          <ChecklistSummaryRow request={request} />
        </ListSection>
      )}
    </Screen>
  );
}
