import { initializeApp, runForegroundTasks, runLaunchTasks } from '../../src/workflows/launch/launchTasks';
import { createTestServices } from '../createTestServices';
import { injectFault } from './injectFault';
import { listViolatedInvariants, readPhoneState } from './phoneState';
import { runAndRevert } from './revertibleStorage';

const READ_OPERATION_PATTERN = /^(executeQuery select|get|list|read|compute)/i;

/** A crash at a read or at an uncommitted statement leaves the same state as a crash at the next durable write. */
function isDurableWrite(operations, index) {
  const isInTransaction =
    operations.lastIndexOf('executeScript BEGIN IMMEDIATE', index) >
    operations.lastIndexOf('executeScript COMMIT', index);
  return !isInTransaction && !READ_OPERATION_PATTERN.test(operations[index]);
}

async function relaunchApp(storage) {
  // SQLite discards the open transaction of a process that has ended. Without one, the statement fails.
  await storage.connection.executeScript('ROLLBACK').catch(() => {});
  const services = createTestServices({ storage });
  await initializeApp(services);
  await Promise.all([runLaunchTasks(services), runForegroundTasks(services)]);
  return services;
}

/** Runs the action with `fault` on a copy of the prepared phone, relaunches the app and reads what is left. */
function runTrial(scenario, { storage: preparedStorage, context }, fault) {
  return runAndRevert(preparedStorage, async (storage) => {
    const { services, operations } = await injectFault(storage, fault);
    const [{ status }] = await Promise.allSettled([scenario.runAction(services, context)]);
    const relaunchedServices = await relaunchApp(storage);
    const trial = {
      operations,
      isAcknowledged: status === 'fulfilled',
      state: await readPhoneState(relaunchedServices),
    };
    if (trial.isAcknowledged || !scenario.violationsUntilRetry) return trial;
    await scenario.runAction(relaunchedServices, context);
    return { ...trial, stateAfterRetry: await readPhoneState(relaunchedServices) };
  });
}

function checkTrial(scenario, { state, stateAfterRetry, isAcknowledged }, baselines) {
  const invariants = listViolatedInvariants(state, { ...baselines, isAcknowledged });
  if (!stateAfterRetry) return invariants;
  return [
    ...invariants.filter((invariant) => !scenario.violationsUntilRetry.includes(invariant)),
    ...listViolatedInvariants(stateAfterRetry, { ...baselines, isAcknowledged: true }),
  ];
}

/** Fails each operation of `scenario` in turn, and lists the invariants that do not hold after a relaunch. */
export async function findViolations(scenario, mode) {
  const services = createTestServices();
  await initializeApp(services);
  const phone = { storage: services.storage, context: await scenario.preparePhone(services) };
  const initial = await readPhoneState(services);
  const control = await runTrial(scenario, phone, { faultIndex: Infinity, mode });
  if (!control.isAcknowledged) throw new Error('runAction must succeed without a fault');

  const violations = [];
  for (const [faultIndex, operation] of control.operations.entries()) {
    if (mode === 'crash' && !isDurableWrite(control.operations, faultIndex)) continue;
    const trial = await runTrial(scenario, phone, { faultIndex, mode });
    const invariants = checkTrial(scenario, trial, { initial, completed: control.state });
    violations.push(...invariants.map((invariant) => ({ invariant, faultIndex, operation })));
  }
  return violations;
}
