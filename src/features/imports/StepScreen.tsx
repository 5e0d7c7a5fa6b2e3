import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../ui/Button';
import { type Progress, ProgressCard } from '../../ui/ProgressBar';
import { Screen } from '../../ui/Screen';
import { useDiscardGuard } from '../editors/useDiscardGuard';
import { useServices } from '../shell/servicesContext';
import type { ImportTask } from './useImportTask';

export type StepAction = { label: string; onPress(): void; isDisabled?: boolean };

type StepScreenProps = {
  title: string;
  onBack(): void;
  /** Makes Back and the back gesture ask first. */
  hasChanges?: boolean;
  task?: ImportTask;
  /** The progress of the step's query. Cancel leaves the step. */
  loadingProgress?: Progress | null;
  /** The last one is the main action. */
  actions?: StepAction[];
  children: ReactNode;
};

/** The frame of one step of an import. The steps share a route, because the file is held in memory only. */
export function StepScreen({
  title,
  onBack,
  hasChanges = false,
  task,
  loadingProgress,
  actions = [],
  children,
}: StepScreenProps): ReactNode {
  const { dialogs } = useServices();
  useDiscardGuard(hasChanges, () => undefined);

  async function confirmBack(): Promise<void> {
    const discardAction = { label: 'Discard', value: true, isDestructive: true };
    const question = { title: 'Discard your choices?', actions: [discardAction], cancelLabel: 'Keep them' };
    if (!hasChanges || (await dialogs.showAlert(question))) onBack();
  }
  const buttons = actions.map((action, index) => {
    const isMain = index === actions.length - 1;
    return <Button key={index} {...action} variant={isMain ? 'filled' : 'plain'} isBusy={isMain && task?.isRunning} />;
  });
  const progressCard =
    task?.progressCard ?? (loadingProgress && <ProgressCard {...loadingProgress} onCancel={confirmBack} />);
  const isBusy = task?.isRunning || Boolean(loadingProgress);
  return (
    <Screen
      title={title}
      headerLeft={<Button variant="plain" label="Back" onPress={confirmBack} />}
      footer={progressCard ?? (buttons.length > 0 && buttons)}
      isScrollable={false}
    >
      <View style={[styles.content, isBusy && styles.disabledContent]}>{children}</View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  // A choice made while the task runs would be displayed but not saved.
  disabledContent: { pointerEvents: 'none' },
});
