import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './Text';
import { MIN_TARGET_SIZE } from './theme';

/** The large title of a tab. `children` are buttons at its right. */
export function TabTitle({ title, children }: { title: string; children?: ReactNode }): ReactNode {
  return (
    <View style={styles.row}>
      <Text role="heading" variant="title" style={styles.title}>
        {title}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row', minHeight: MIN_TARGET_SIZE },
  title: { flex: 1 },
});
