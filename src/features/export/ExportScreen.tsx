import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { getFilingYear } from '../../domain/dates/periods';
import { Button } from '../../ui/Button';
import { ListRow } from '../../ui/ListRow';
import { ListSection } from '../../ui/ListSection';
import { Screen } from '../../ui/Screen';
import { loadBusinessScope } from '../../workflows/businesses/businessScope';
import { shareYearEndPackage } from '../../workflows/export/buildYearEndPackage';
import { useServices } from '../shell/servicesContext';
import { optionalYearParam, useRouteParams } from '../shell/useRouteParams';

const paramsSchema = z.object({ year: optionalYearParam });

export function ExportScreen(): ReactNode {
  const services = useServices();
  const { year = getFilingYear(services.clock.getToday(), 1) } = useRouteParams(paramsSchema);
  const exportMutation = useMutation({
    mutationFn: async () =>
      shareYearEndPackage(services, { businessIds: (await loadBusinessScope(services)).businessIds, year }),
    meta: { errorTitle: 'Couldn’t build the package' },
  });
  return (
    <Screen
      title="Send to accountant"
      footer={
        <Button
          variant="filled"
          label="Share package"
          symbol="square.and.arrow.up"
          isBusy={exportMutation.isPending}
          onPress={exportMutation.mutate}
        />
      }
    >
      <ListSection title={`The ${year} package`} footer="Your accountant opens it in any browser, without this app.">
        <ListRow symbol="doc.text" title="Printable summary" />
        <ListRow symbol="tablecells" title="Spreadsheet of every record" />
        <ListRow symbol="car" title="Mileage log" />
        <ListRow symbol="folder" title="Receipts by business and quarter" />
      </ListSection>
    </Screen>
  );
}
