import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useEffect } from 'react';
import { z } from 'zod';
import { stopTrip } from '../../workflows/trips/trackTrip';
import { EditorLoader } from '../editors/EditorScreen';
import { NotFoundScreen } from '../shell/NotFoundScreen';
import { useServices } from '../shell/servicesContext';
import { optionalTextParam, useRouteParams } from '../shell/useRouteParams';
import { TripEditorLoader } from './TripEditorScreen';

const paramsSchema = z.object({ id: optionalTextParam });

/** Every Stop button opens this route. It stops the trip with `id` if that one is running, then shows it for review. */
export function StopTripScreen(): ReactNode {
  const { id } = useRouteParams(paramsSchema);
  return id ? <StoppedTripEditor key={id} tripId={id} /> : <NotFoundScreen />;
}

function StoppedTripEditor({ tripId }: { tripId: string }): ReactNode {
  const services = useServices();
  const { mutate, isSuccess, error } = useMutation({
    mutationFn: () => stopTrip(services, tripId),
    meta: { errorTitle: null },
  });
  useEffect(() => mutate(), [mutate]);
  return (
    <EditorLoader query={{ data: isSuccess || undefined, error, refetch: () => mutate() }}>
      {() => <TripEditorLoader tripId={tripId} />}
    </EditorLoader>
  );
}
