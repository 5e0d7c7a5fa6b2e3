import { type ComponentRef, type ReactNode, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SPACING } from '../../ui/theme';
import { ExchangeView } from './ExchangeView';
import type { Conversation } from './useConversation';

/**
 * The last exchange is at least as tall as the viewport. Scrolling to the end then puts a new question at the top, and
 * its answer and notes grow beneath it without moving the text that the owner is reading.
 */
export function ExchangeList({ exchanges, isAnswering }: Pick<Conversation, 'exchanges' | 'isAnswering'>): ReactNode {
  const scrollView = useRef<ComponentRef<typeof ScrollView>>(null);
  const scrolledExchangeCount = useRef(exchanges.length);
  const [viewportHeight, setViewportHeight] = useState(0);

  function scrollToNewExchange(): void {
    if (exchanges.length > scrolledExchangeCount.current) scrollView.current?.scrollToEnd();
    scrolledExchangeCount.current = exchanges.length;
  }

  return (
    <ScrollView
      ref={scrollView}
      keyboardDismissMode="on-drag"
      onLayout={(event) => setViewportHeight(event.nativeEvent.layout.height)}
      onContentSizeChange={scrollToNewExchange}
    >
      {exchanges.map((exchange, index) => {
        const isLast = index === exchanges.length - 1;
        return (
          <View key={index} style={[styles.exchange, isLast && { minHeight: viewportHeight }]}>
            <ExchangeView exchange={exchange} isAnswering={isLast && isAnswering} />
          </View>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ exchange: { gap: SPACING.md, padding: SPACING.md } });
