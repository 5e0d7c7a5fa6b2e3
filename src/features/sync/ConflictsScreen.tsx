import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatRelativeTime } from '../../domain/sync/describeSyncState';
import { getChangeTime } from '../../domain/sync/mergeVersions';
import { formatRecordKey, isLive, type Version } from '../../domain/sync/recordVersions';
import { formatCount, joinCaption } from '../../domain/text/formatting';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { ListRow } from '../../ui/ListRow';
import { ListSection, RowSeparator } from '../../ui/ListSection';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme';
import type { Conflict, ConflictOption } from '../../workflows/sync/listConflicts';
import { resolveConflict } from '../../workflows/sync/resolveConflict';
import { OmittedBusinessesBanner } from '../lock/OmittedBusinessesBanner';
import { useHiddenBusinessesQuery } from '../lock/queries';
import { QueryView } from '../shell/QueryView';
import { useServices } from '../shell/servicesContext';
import { useConfirmWithUndo } from '../shell/useConfirmWithUndo';
import { useConflictsQuery } from './queries';

const MAX_DISPLAYED_CONFLICT_COUNT = 20;

type OptionRowProps = { option: ConflictOption; isInUse: boolean; isDisabled: boolean; onChoose(): void };

function OptionRow({ option: { version, fields }, isInUse, isDisabled, onChoose }: OptionRowProps): ReactNode {
  const { clock } = useServices();
  const summary = `${isLive(version) ? 'Edited' : 'Deleted'} ${formatRelativeTime(clock, getChangeTime(version))}`;
  const fieldLines = fields.map(({ label, value }) => `${label}: ${value}`);
  const lines = fieldLines.length > 0 ? fieldLines : [summary];
  const caption = joinCaption(fieldLines.length > 0 && summary, isInUse && 'In use now');
  const buttonLabel = isLive(version) ? 'Keep' : 'Delete';
  return (
    <>
      <RowSeparator />
      <View style={styles.option}>
        <View accessible style={styles.optionText}>
          {lines.map((line) => (
            <Text key={line}>{line}</Text>
          ))}
          {caption !== '' && <Text variant="caption">{caption}</Text>}
        </View>
        <Button
          label={buttonLabel}
          accessibilityLabel={[buttonLabel, ...lines].join(', ')}
          isDisabled={isDisabled}
          onPress={onChoose}
          style={styles.button}
        />
      </View>
    </>
  );
}

function ConflictSection({ conflict }: { conflict: Conflict }): ReactNode {
  const services = useServices();
  const { mutate: chooseVersion, isPending } = useMutation({
    mutationFn: (version: Version) => resolveConflict(services, conflict, version),
    onSuccess: useConfirmWithUndo(),
    meta: { errorTitle: 'Couldn’t use that version' },
  });
  return (
    <ListSection>
      <ListRow symbol="arrow.triangle.branch" title={conflict.title} subtitle={conflict.caption} />
      {conflict.options.map((option, index) => (
        <OptionRow
          key={index}
          option={option}
          isInUse={index === 0}
          isDisabled={isPending}
          onChoose={() => chooseVersion(option.version)}
        />
      ))}
    </ListSection>
  );
}

function ConflictList({ conflicts }: { conflicts: Conflict[] }): ReactNode {
  if (conflicts.length === 0) {
    return (
      <EmptyState
        symbol="checkmark.circle"
        title="Nothing to choose"
        message="When a record is changed on two devices before they sync, both versions wait for you here."
      />
    );
  }
  const remainingCount = conflicts.length - MAX_DISPLAYED_CONFLICT_COUNT;
  return (
    <>
      <Text variant="secondary" style={styles.note}>
        Choose the version to keep. Until you do, your totals count the one in use now.
      </Text>
      {conflicts.slice(0, MAX_DISPLAYED_CONFLICT_COUNT).map((conflict) => (
        <ConflictSection key={formatRecordKey(conflict)} conflict={conflict} />
      ))}
      {remainingCount > 0 && (
        <Text variant="secondary" isCentered>
          {formatCount(remainingCount, 'more record')} will appear as you choose.
        </Text>
      )}
    </>
  );
}

export function ConflictsScreen(): ReactNode {
  const lockedBusinesses = useHiddenBusinessesQuery().data ?? [];
  return (
    <Screen title="Changed on two devices">
      <OmittedBusinessesBanner scope={{ lockedBusinesses, selectedBusiness: null }} />
      <QueryView query={useConflictsQuery()}>{(conflicts) => <ConflictList conflicts={conflicts} />}</QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  note: { paddingHorizontal: SPACING.md },
  option: {
    alignItems: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: 12,
  },
  optionText: { flex: 1, gap: 2, minWidth: '55%' },
  button: { minWidth: 88 },
});
