import { type ReactNode, useSyncExternalStore } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { NOT_ADVICE_NOTICE } from '../../domain/tax/disclaimer';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { ListRow } from '../../ui/ListRow';
import { ListSection } from '../../ui/ListSection';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme';
import { useServices } from '../shell/servicesContext';
import { ExchangeList } from './ExchangeList';
import { QuestionComposer } from './QuestionComposer';
import { type Conversation, useConversation } from './useConversation';

const TITLE = 'Tax helper';

// The disclaimer does not scroll, so at the largest Dynamic Type sizes it would fill the screen.
const DISCLAIMER_MAX_FONT_SCALE = 1.5;

const REQUIREMENTS = {
  unsupportedOs: 'It needs iOS 26 or later, on an iPhone that supports Apple Intelligence.',
  unavailable:
    'It needs an iPhone that supports Apple Intelligence, with Apple Intelligence turned on in Settings and finished downloading.',
};

const SUGGESTED_QUESTIONS = [
  'Can I write off lunch with a client?',
  'Can I deduct gas and mileage?',
  'When are quarterly taxes due?',
  'How long do I keep receipts?',
];

function Suggestions({ onSelect }: { onSelect(question: string): void }): ReactNode {
  return (
    <ScrollView
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.suggestions}
    >
      <EmptyState
        symbol="sparkles"
        title="Ask about business taxes"
        message="Your questions never leave this iPhone, and the helper can’t see your records."
      />
      <ListSection>
        {SUGGESTED_QUESTIONS.map((question) => (
          <ListRow key={question} symbol="bubble.left" title={question} onPress={() => onSelect(question)} />
        ))}
      </ListSection>
    </ScrollView>
  );
}

function Chat({ conversation }: { conversation: Conversation }): ReactNode {
  const { exchanges, isAnswering, sendQuestion, clearExchanges } = conversation;
  const hasExchanges = exchanges.length > 0;
  return (
    <Screen
      title={TITLE}
      isScrollable={false}
      headerRight={
        hasExchanges && <Button variant="plain" label="Clear" isDisabled={isAnswering} onPress={clearExchanges} />
      }
      footer={<QuestionComposer conversation={conversation} />}
    >
      <Text variant="caption" isCentered maxFontSizeMultiplier={DISCLAIMER_MAX_FONT_SCALE} style={styles.disclaimer}>
        {NOT_ADVICE_NOTICE} Answers are general information and can be wrong.
      </Text>
      {hasExchanges ? (
        <ExchangeList exchanges={exchanges} isAnswering={isAnswering} />
      ) : (
        <Suggestions onSelect={sendQuestion} />
      )}
    </Screen>
  );
}

export function TaxHelperScreen(): ReactNode {
  const { appState, languageModel } = useServices();
  // The availability is read again on a return from Settings.
  const availability = useSyncExternalStore(appState.addListener, languageModel.getAvailability);
  const conversation = useConversation();
  if (availability === 'available') return <Chat conversation={conversation} />;
  return (
    <Screen title={TITLE}>
      <EmptyState
        symbol="sparkles"
        title="The tax helper is unavailable"
        message={`${REQUIREMENTS[availability]} Everything else in the app works without it.`}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  disclaimer: { paddingBottom: SPACING.sm, paddingHorizontal: SPACING.md },
  suggestions: { flexGrow: 1, padding: SPACING.md },
});
