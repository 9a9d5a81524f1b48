import { StyleSheet, View } from 'react-native';
import { Icon } from './Icon.js';
import { layoutStyles } from './Layout.js';
import { Text } from './Text.js';
import { SIZES, useColors } from './theme.js';
import { Touchable } from './Touchable.js';

const styles = StyleSheet.create({ notice: { borderRadius: SIZES.cardRadius, padding: 12 } });

/** A tinted message within a screen. `tone` is as for `Badge`. */
export function Notice({ tone = 'warning', icon = 'alert', onPress, children }) {
  const { background, text } = useColors().tones[tone];
  const Container = onPress ? Touchable : View;
  return (
    <Container
      onPress={onPress}
      style={[layoutStyles.row, styles.notice, { backgroundColor: background }]}
    >
      <Icon name={icon} size={20} color={text} />
      <Text style={[layoutStyles.fill, { color: text }]}>{children}</Text>
      {onPress ? <Icon name="chevron-right" color={text} /> : null}
    </Container>
  );
}
