import { Animated, Pressable, StyleSheet, View } from 'react-native';
import { formatCell, formatTotal, getNextSort } from '../../herd/reports/cells.js';
import { Icon } from '../Icon.js';
import { Text } from '../Text.js';
import { createStylesHook, SIZES, useColors } from '../theme.js';
import { Touchable } from '../Touchable.js';
import { useTableLayout } from './TableFrame.js';

const useStyles = createStylesHook((colors) => ({
  row: { flexDirection: 'row' },
  header: { backgroundColor: colors.tableHeader },
  plain: { backgroundColor: colors.card },
  striped: { backgroundColor: colors.stripe },
  pressed: { backgroundColor: colors.tones.info.background },
  warning: { backgroundColor: colors.tones.warning.background },
  danger: { backgroundColor: colors.tones.danger.background },
  totals: { backgroundColor: colors.panel },
  pinnedCell: { zIndex: 1, flexDirection: 'row' },
  divider: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    width: StyleSheet.hairlineWidth,
    opacity: 0.5,
    backgroundColor: colors.border,
  },
  cell: { justifyContent: 'center', minHeight: SIZES.touchTarget },
  number: { textAlign: 'right', fontVariant: ['tabular-nums'] },
  link: { color: colors.primary, fontWeight: 'bold' },
  explained: { textDecorationLine: 'underline', textDecorationStyle: 'dotted' },
  headerText: { fontSize: 14, lineHeight: 16, fontWeight: 'bold', color: colors.onTableHeader },
  ascendingIcon: { position: 'absolute', top: -5, alignSelf: 'center' },
  descendingIcon: { position: 'absolute', bottom: -5, alignSelf: 'center' },
}));

/** Lays out `renderCell(column, cellStyle)` for each column, and pins the first. */
function RowCells({ background, renderCell }) {
  const styles = useStyles();
  const { columns, cellStyles, rowHeight, isScrollable, pinnedStyle } = useTableLayout();
  const [firstCell, ...otherCells] = columns.map((column, index) =>
    renderCell(column, [styles.cell, cellStyles[index]]),
  );
  return (
    <View style={[styles.row, background, { height: rowHeight }]}>
      <Animated.View style={[styles.pinnedCell, background, pinnedStyle]}>
        {firstCell}
        {isScrollable ? <View style={styles.divider} /> : null}
      </Animated.View>
      {otherCells}
    </View>
  );
}

function CellText({ column, style, ...props }) {
  const styles = useStyles();
  return (
    <Text numberOfLines={2} style={[column.type === 'number' && styles.number, style]} {...props} />
  );
}

export function HeaderRow({ sort, onSortChange }) {
  const styles = useStyles();
  const colors = useColors();

  function renderCell(column, cellStyle) {
    const isSorted = sort?.key === column.key;
    const direction = sort?.isDescending ? 'descending' : 'ascending';
    return (
      <Touchable
        key={column.key}
        testID="table-heading"
        aria-label={`Sort by ${column.label}${isSorted ? `, sorted ${direction}` : ''}`}
        onPress={() => onSortChange(getNextSort(sort, column))}
        style={cellStyle}
      >
        <CellText column={column} style={styles.headerText}>
          {column.shortLabel ?? column.label}
        </CellText>
        {isSorted ? (
          <View style={sort.isDescending ? styles.descendingIcon : styles.ascendingIcon}>
            <Icon
              name={sort.isDescending ? 'menu-down' : 'menu-up'}
              size={20}
              color={colors.onTableHeader}
            />
          </View>
        ) : null}
      </Touchable>
    );
  }

  return <RowCells background={styles.header} renderCell={renderCell} />;
}

export function BodyRow({ row, index, onRowPress, onCellPress }) {
  const styles = useStyles();
  const { columns } = useTableLayout();
  const background = styles[row.tone ?? (index % 2 === 1 ? 'striped' : 'plain')];

  function renderCell(column, cellStyle) {
    const text = formatCell(column, row[column.key]);
    const label = `${column.label}: ${text}`;
    const isLink = Boolean(onRowPress) && column === columns[0];
    const isExplained = Boolean(onCellPress && column.figure);
    if (!isLink && !isExplained) {
      return (
        <View
          key={column.key}
          testID="table-cell"
          accessible
          role="group"
          aria-label={label}
          style={cellStyle}
        >
          <CellText column={column}>{text}</CellText>
        </View>
      );
    }
    return (
      <Touchable
        key={column.key}
        testID="table-cell"
        aria-label={label}
        onPress={() => (isLink ? onRowPress(row) : onCellPress(row, column))}
        style={cellStyle}
      >
        <CellText
          column={column}
          style={isLink ? styles.link : row[column.key] != null && styles.explained}
        >
          {text}
        </CellText>
      </Touchable>
    );
  }

  // Screen readers and keyboards reach the row's action through its first cell.
  return (
    <Pressable
      testID="table-row"
      accessible={false}
      tabIndex={-1}
      onPress={() => onRowPress?.(row)}
    >
      {({ pressed }) => (
        <RowCells
          background={pressed && onRowPress ? styles.pressed : background}
          renderCell={renderCell}
        />
      )}
    </Pressable>
  );
}

export function TotalsRow({ totals }) {
  const renderCell = (column, cellStyle) => (
    <View key={column.key} testID="table-total" style={cellStyle}>
      <CellText column={column} variant="strong">
        {formatTotal(column, totals)}
      </CellText>
    </View>
  );
  return <RowCells background={useStyles().totals} renderCell={renderCell} />;
}
