import { StyleSheet, View } from 'react-native';
import { layoutStyles } from '../../components/Layout.js';
import { Logo } from '../../components/Logo.js';
import { Text } from '../../components/Text.js';

const styles = StyleSheet.create({
  welcome: { alignItems: 'center', gap: 6, paddingTop: 24, paddingBottom: 12 },
  message: { maxWidth: 300 },
});

/** The logo above a screen's title, in place of a header. */
export function Welcome({ title, message }) {
  return (
    <View style={styles.welcome}>
      <Logo size={88} />
      <Text role="heading" aria-level={1} variant="figure" style={layoutStyles.centeredText}>
        {title}
      </Text>
      <Text variant="muted" style={[layoutStyles.centeredText, styles.message]}>
        {message}
      </Text>
    </View>
  );
}
