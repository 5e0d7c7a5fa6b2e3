import type { ReactNode } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { Banner } from '../../ui/Banner';
import { Icon } from '../../ui/Icon';
import { Touchable } from '../../ui/Touchable';
import { MIN_TARGET_SIZE, SPACING, TEXT_STYLES } from '../../ui/theme';
import { useColors } from '../../ui/uiContext';
import type { Conversation } from './useConversation';

/** The question field with its Send or Stop button, beneath the last failure. */
export function QuestionComposer({ conversation }: { conversation: Conversation }): ReactNode {
  const { exchanges, inputText, isAnswering, errorMessage, setInputText, sendQuestion, stopAnswer } = conversation;
  const colors = useColors();
  return (
    <>
      {errorMessage !== null && (
        <View accessible role="alert">
          <Banner tone="warning" message={errorMessage} />
        </View>
      )}
      <View style={[styles.composer, { backgroundColor: colors.surfaceRaised }]}>
        <TextInput
          aria-label="Your question"
          placeholder={exchanges.length === 0 ? 'Ask a tax question' : 'Ask a follow-up'}
          placeholderTextColor={colors.textSecondary}
          value={inputText}
          onChangeText={setInputText}
          onSubmitEditing={() => sendQuestion(inputText)}
          enterKeyHint="send"
          submitBehavior="submit"
          multiline
          style={[styles.input, { color: colors.textPrimary }]}
        />
        <Touchable
          aria-label={isAnswering ? 'Stop' : 'Send'}
          disabled={!isAnswering && inputText.trim() === ''}
          onPress={() => (isAnswering ? stopAnswer() : sendQuestion(inputText))}
          style={[styles.button, { backgroundColor: colors.accent }]}
        >
          <Icon name={isAnswering ? 'stop.fill' : 'arrow.up'} size={18} color="onAccent" />
        </Touchable>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  composer: {
    alignItems: 'flex-end',
    borderRadius: MIN_TARGET_SIZE / 2 + SPACING.xs,
    flexDirection: 'row',
    gap: SPACING.sm,
    padding: SPACING.xs,
    paddingLeft: SPACING.md,
  },
  input: { ...TEXT_STYLES.body, flex: 1, maxHeight: 132, minHeight: MIN_TARGET_SIZE, paddingVertical: 11 },
  button: { alignItems: 'center', borderRadius: MIN_TARGET_SIZE / 2, justifyContent: 'center' },
});
