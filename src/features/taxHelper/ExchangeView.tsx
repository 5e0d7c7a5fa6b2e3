import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Exchange } from '../../domain/taxHelper/buildMessages';
import type { ReferenceNote } from '../../domain/taxHelper/referenceNotes';
import { joinCaption } from '../../domain/text/formatting';
import { Banner } from '../../ui/Banner';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';
import { CARD_CORNERS, SPACING } from '../../ui/theme';
import { useColors } from '../../ui/uiContext';
import { useServices } from '../shell/servicesContext';

function NoteCard({ note: { title, text, source, taxYear } }: { note: ReferenceNote }): ReactNode {
  const { systemLinks } = useServices();
  return (
    <Card style={styles.note}>
      <Text role="heading" variant="heading">
        {title}
      </Text>
      <Text variant="secondary" selectable style={styles.noteText}>
        {text}
      </Text>
      <Touchable role="link" onPress={() => void systemLinks.openUrl(source.url)} style={styles.source}>
        <Text variant="caption" color="accent" style={styles.sourceName}>
          {joinCaption(source.name, `Tax year ${taxYear}`)}
        </Text>
        <Icon name="arrow.up.right" size={12} />
      </Touchable>
    </Card>
  );
}

function NoteList({ notes }: { notes: ReferenceNote[] }): ReactNode {
  if (notes.length === 0) {
    return (
      <Banner tone="warning" message="None of the app’s notes cover this. Check the answer with your accountant." />
    );
  }
  return (
    <View style={styles.notes}>
      <Text variant="caption">If the answer and these notes differ, go by the notes.</Text>
      {notes.map((note) => (
        <NoteCard key={note.id} note={note} />
      ))}
    </View>
  );
}

export function ExchangeView({ exchange, isAnswering }: { exchange: Exchange; isAnswering: boolean }): ReactNode {
  const { question, answer, notes } = exchange;
  return (
    <>
      <View style={[styles.question, { backgroundColor: useColors().surfaceRaised }]}>
        <Text selectable>{question}</Text>
      </View>
      {answer === '' ? (
        <Text color="textSecondary">{isAnswering ? 'Thinking…' : 'Stopped.'}</Text>
      ) : (
        <Text selectable style={styles.answer}>
          {answer}
        </Text>
      )}
      {!isAnswering && answer !== '' && <NoteList notes={notes} />}
    </>
  );
}

const styles = StyleSheet.create({
  question: {
    ...CARD_CORNERS,
    alignSelf: 'flex-end',
    maxWidth: '85%',
    paddingHorizontal: SPACING.md,
    paddingVertical: 10,
  },
  answer: { lineHeight: 24 },
  notes: { gap: SPACING.sm },
  noteText: { lineHeight: 21 },
  note: { paddingBottom: SPACING.xs },
  source: { alignItems: 'center', flexDirection: 'row', gap: SPACING.xs },
  sourceName: { flexShrink: 1 },
});
