import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SymbolName } from '../services/controls';
import { Icon } from './Icon';
import { MIN_TARGET_SIZE, THUMBNAIL_CORNERS } from './theme';
import { useColors } from './uiContext';

/** The image at `uri`, over a `symbol` that shows when there is no image or its file is missing. */
export function Thumbnail({ uri, symbol }: { uri: string | null; symbol: SymbolName }): ReactNode {
  const { surfaceRaised } = useColors();
  return (
    <View aria-hidden style={[styles.frame, { backgroundColor: surfaceRaised, borderColor: surfaceRaised }]}>
      <Icon name={symbol} color="textSecondary" />
      {uri !== null && (
        // A disk cache would keep a copy of a purged receipt.
        <Image
          source={uri}
          recyclingKey={uri}
          cachePolicy="memory"
          contentPosition="top"
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    ...THUMBNAIL_CORNERS,
    alignItems: 'center',
    borderWidth: 1,
    height: MIN_TARGET_SIZE,
    justifyContent: 'center',
    overflow: 'hidden',
    width: MIN_TARGET_SIZE,
  },
});
