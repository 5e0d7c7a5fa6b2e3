import { Image } from 'expo-image';
import { type ReactNode, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Button } from './Button';
import { SPACING } from './theme';

const MAX_PINCH_SCALE = 5;
const BUTTON_SCALE = 2;

/** An image at the full width of its container, which zooms by pinch or by a button. */
export function ZoomableImage({ uri, label }: { uri: string; label: string }): ReactNode {
  const [containerWidth, setContainerWidth] = useState(0);
  const [aspectRatio, setAspectRatio] = useState(1);
  const [isEnlarged, setIsEnlarged] = useState(false);
  return (
    <View style={styles.container} onLayout={(event) => setContainerWidth(event.nativeEvent.layout.width)}>
      <ScrollView maximumZoomScale={MAX_PINCH_SCALE} contentContainerStyle={styles.content}>
        <ScrollView horizontal scrollEnabled={isEnlarged}>
          <Image
            accessible
            accessibilityLabel={label}
            source={uri}
            allowDownscaling={false}
            cachePolicy="none"
            onLoad={({ source }) => setAspectRatio(source.width / source.height)}
            style={{ aspectRatio, width: containerWidth * (isEnlarged ? BUTTON_SCALE : 1) }}
          />
        </ScrollView>
      </ScrollView>
      <Button
        label={isEnlarged ? 'Zoom out' : 'Zoom in'}
        symbol={isEnlarged ? 'minus.magnifyingglass' : 'plus.magnifyingglass'}
        onPress={() => setIsEnlarged(!isEnlarged)}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  content: { paddingBottom: 4 * SPACING.xl },
  button: { alignSelf: 'center', bottom: SPACING.md, position: 'absolute' },
});
