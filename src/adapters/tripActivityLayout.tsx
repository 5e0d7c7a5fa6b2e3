import { HStack, Image, Link, Spacer, Text, VStack } from '@expo/ui/swift-ui';
import {
  background,
  clipShape,
  font,
  foregroundStyle,
  frame,
  monospacedDigit,
  opacity,
  padding,
} from '@expo/ui/swift-ui/modifiers';
import type { LiveActivityEnvironment, LiveActivityLayout } from 'expo-widgets';

export type TripActivityProps = { progress?: { startedAt: number; milesText: string }; stopUrl: string };

/**
 * The 'widget' directive compiles this function to a string that the widget extension evaluates. It can use its
 * parameters and the exports of `@expo/ui`, and no other name from an outer scope.
 */
export function renderTripActivity(props: TripActivityProps, environment: LiveActivityEnvironment): LiveActivityLayout {
  'widget';
  const { progress, stopUrl } = props;
  const isStale = progress && environment.isStale;
  const icon = <Image systemName={isStale ? 'location.slash' : 'car.fill'} color={isStale ? '#F5B84F' : '#8AABFF'} />;

  const figures = progress ? (
    <VStack alignment="leading" spacing={2}>
      <Text modifiers={[font({ size: 34, weight: 'semibold' }), monospacedDigit()]}>{progress.milesText}</Text>
      {isStale ? (
        <Text modifiers={[opacity(0.8)]}>No GPS. Tap to check.</Text>
      ) : (
        <Text date={new Date(progress.startedAt)} dateStyle="timer" modifiers={[monospacedDigit(), opacity(0.8)]} />
      )}
    </VStack>
  ) : (
    <Text modifiers={[font({ size: 20, weight: 'semibold' })]}>Trip in progress</Text>
  );

  // Stop is a Link, because a Button posts an event to a running app and does not open it.
  const summary = (
    <HStack spacing={16} modifiers={[padding({ all: 16 })]}>
      {figures}
      <Spacer />
      <Link destination={stopUrl}>
        <Text
          modifiers={[
            font({ size: 17, weight: 'semibold' }),
            foregroundStyle('#0C0E12'),
            padding({ horizontal: 24, vertical: 12 }),
            background('#8AABFF'),
            clipShape('capsule'),
          ]}
        >
          Stop
        </Text>
      </Link>
    </HStack>
  );

  // A timer takes all the width that it is offered, which would stretch the Dynamic Island.
  const compactTimer = progress && (
    <Text
      date={new Date(progress.startedAt)}
      dateStyle="timer"
      modifiers={[font({ size: 14 }), monospacedDigit(), frame({ width: 56 })]}
    />
  );

  return {
    banner: summary,
    compactLeading: compactTimer && !isStale ? compactTimer : icon,
    compactTrailing: <Text modifiers={[monospacedDigit()]}>{progress ? progress.milesText : 'Trip'}</Text>,
    minimal: icon,
    expandedBottom: summary,
  };
}
