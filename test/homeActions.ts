import type { Services } from '../src/services/services';
import { createTestContext } from './records';
import { pressButton, renderApp } from './renderApp';

/** Renders the app with one business. */
export async function openHome(
  overrideServices = (services: Services): Services => services,
): ReturnType<typeof createTestContext> {
  const context = await createTestContext();
  await renderApp(overrideServices(context.services));
  return context;
}

export async function scanSample(name: string): Promise<void> {
  await pressButton('Scan');
  await pressButton(name);
}
