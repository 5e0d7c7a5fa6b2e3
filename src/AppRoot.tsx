import { ExpoRoot } from 'expo-router';
import type { ReactNode } from 'react';
import { ServicesContext } from './features/shell/servicesContext';
import type { Services } from './services/services';

// The pattern includes .ts files, so that the router finds +native-intent.ts.
const routes = require.context('./app', true, /\.tsx?$/);

export function App({ services }: { services: Services }): ReactNode {
  return (
    <ServicesContext value={services}>
      <ExpoRoot context={routes} />
    </ServicesContext>
  );
}
