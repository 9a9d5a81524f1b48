import { useWindowDimensions, View } from 'react-native';
import { formatNumber } from '../herd/numbers.js';
import { scaleBars } from '../herd/reports/chartScale.js';
import { Card } from './Card.js';
import { layoutStyles, Row } from './Layout.js';
import { Text } from './Text.js';
import { createStylesHook, SIZES } from './theme.js';

const CHARACTER_WIDTH = 9;
const COLUMN_GAP = 6;

const useStyles = createStylesHook((colors) => ({
  card: { gap: 8 },
  columns: { flexDirection: 'row' },
  column: { flex: 1, gap: 2 },
  columnTrack: { height: 96, marginTop: 24 },
  columnBar: { alignSelf: 'center', width: '72%', maxWidth: 72, minHeight: 2 },
  columnValue: { position: 'absolute', left: 0, right: 0, marginBottom: 3, textAlign: 'center' },
  columnBaseline: { left: 0, right: 0, height: 1 },
  rowTrack: { height: 14, marginTop: 2 },
  rowBar: { top: 0, bottom: 0, minWidth: 2 },
  rowBaseline: { top: -3, bottom: -3, width: 1 },
  bar: { position: 'absolute', borderRadius: 4, backgroundColor: colors.primary },
  belowBaseline: { backgroundColor: colors.border },
  baseline: { position: 'absolute', backgroundColor: colors.border },
}));

function ColumnBar({ bar, barStyle, baselinePercent }) {
  const styles = useStyles();
  const { startPercent, lengthPercent } = bar;
  const extent = { bottom: `${startPercent}%`, height: `${lengthPercent}%` };
  return (
    <View accessible testID={`bar-${bar.label}`} style={styles.column}>
      <View style={styles.columnTrack}>
        <View style={[styles.baseline, styles.columnBaseline, { bottom: `${baselinePercent}%` }]} />
        {bar.value ? <View style={[barStyle, styles.columnBar, extent]} /> : null}
        <Text
          variant="strong"
          maxFontSizeMultiplier={1.3}
          style={[styles.columnValue, { bottom: `${startPercent + lengthPercent}%` }]}
        >
          {bar.text}
        </Text>
      </View>
      <Text style={layoutStyles.centeredText}>{bar.label}</Text>
      {bar.note ? (
        <Text variant="caption" style={layoutStyles.centeredText}>
          {bar.note}
        </Text>
      ) : null}
    </View>
  );
}

function RowBar({ bar, barStyle, baselinePercent }) {
  const styles = useStyles();
  const extent = { left: `${bar.startPercent}%`, width: `${bar.lengthPercent}%` };
  return (
    <View accessible testID={`bar-${bar.label}`}>
      <Row>
        <Text style={layoutStyles.fill}>
          {bar.label}
          {bar.note ? <Text variant="caption">{`  ${bar.note}`}</Text> : null}
        </Text>
        <Text variant="strong">{bar.text}</Text>
      </Row>
      <View style={styles.rowTrack}>
        <View style={[styles.baseline, styles.rowBaseline, { left: `${baselinePercent}%` }]} />
        {bar.value ? <View style={[barStyle, styles.rowBar, extent]} /> : null}
      </View>
    </View>
  );
}

/**
 * A card of `bars` (`[{ label, value, text?, note? }]`), each with its figure as text. Bars grow
 * from `baseline`. They are vertical where their texts fit side by side, and horizontal otherwise.
 */
export function BarChart({ title, bars, baseline = 0, caption }) {
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const { baselinePercent, extents } = scaleBars(
    bars.map((bar) => bar.value),
    baseline,
  );
  const scaledBars = bars.map((bar, index) => ({
    text: formatNumber(bar.value),
    ...bar,
    ...extents[index],
  }));
  const plotWidth = Math.min(width, SIZES.maxContentWidth) - 2 * (SIZES.gutter + SIZES.cardPadding);
  const maxLength = (plotWidth / bars.length - COLUMN_GAP) / (CHARACTER_WIDTH * fontScale);
  const isVertical = scaledBars.every(
    ({ label, text }) => String(label).length <= maxLength && text.length <= maxLength,
  );
  const Bar = isVertical ? ColumnBar : RowBar;
  return (
    <Card style={styles.card}>
      <Text variant="strong">{title}</Text>
      <View style={isVertical ? styles.columns : layoutStyles.column}>
        {scaledBars.map((bar, index) => (
          <Bar
            key={index}
            bar={bar}
            barStyle={[styles.bar, bar.value < baseline && styles.belowBaseline]}
            baselinePercent={baselinePercent}
          />
        ))}
      </View>
      {caption ? <Text variant="caption">{caption}</Text> : null}
    </Card>
  );
}
