import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { calendarDateSchema } from '../../domain/dates/calendarDate';
import { idSchema } from '../../domain/records/recordMetadata';
import { loadRowItemValues } from '../../workflows/imports/loadRowItemValues';
import { writeStatementLink } from '../../workflows/imports/statementActions';
import { EditorLoader } from '../editors/EditorScreen';
import { ItemEditor } from '../items/ItemEditor';
import { NotFoundScreen } from '../shell/NotFoundScreen';
import { useServices } from '../shell/servicesContext';
import { useRouteParams } from '../shell/useRouteParams';

const rowParamsSchema = z.object({
  id: idSchema,
  kind: z.enum(['expense', 'refund', 'income', 'transfer']),
  date: calendarDateSchema,
  merchant: z.string().default(''),
  bankCategory: z.string().default(''),
  amountCents: z.coerce.number().int(),
  paymentLabelId: idSchema,
  formatId: idSchema,
});
const paramsSchema = rowParamsSchema.nullable().catch(null);

function StatementRowEditor({ row }: { row: z.infer<typeof rowParamsSchema> }): ReactNode {
  const services = useServices();
  const query = useQuery({
    queryKey: ['rowItemValues', row],
    queryFn: () => loadRowItemValues(services, row, row.paymentLabelId),
  });
  return (
    <EditorLoader query={query}>
      {({ values, proposedNames }) => (
        <ItemEditor
          title="From statement"
          newItemId={row.id}
          defaultValues={values}
          proposedNames={proposedNames}
          writeLinkedRecords={(transaction, item) =>
            writeStatementLink(transaction, row, { rowId: row.id, itemId: item.id })
          }
        />
      )}
    </EditorLoader>
  );
}

/** Records one statement row in the item editor. */
export function StatementRowScreen(): ReactNode {
  const row = useRouteParams(paramsSchema);
  return row ? <StatementRowEditor key={row.id} row={row} /> : <NotFoundScreen />;
}
