import { useScrollToTop } from '@react-navigation/native';
import { useMemo, useRef, useState } from 'react';
import { Animated, FlatList, StyleSheet } from 'react-native';
import { sortRows } from '../herd/reports/cells.js';
import { BelowTheFold } from './BelowTheFold.js';
import { layoutStyles } from './Layout.js';
import { TableFrame, useTableLayout } from './table/TableFrame.js';
import { BodyRow, HeaderRow, TotalsRow } from './table/TableRows.js';
import { Text } from './Text.js';
import { SIZES } from './theme.js';
import { useBottomClearance } from './useBottomClearance.js';

const HEADER_ITEM = { id: 'header' };
// Index 0 is the list's header component.
const STICKY_INDICES = [1];
// What fits on the first screen below the content that precedes an inline table.
const INITIAL_ROW_COUNT = 5;

const styles = StyleSheet.create({
  inline: { flexGrow: 0, flexShrink: 0, borderRadius: SIZES.cardRadius },
  virtualized: { flex: 1, marginHorizontal: SIZES.gutter, marginTop: 6 },
  listHeader: { paddingHorizontal: 1, paddingTop: 4, paddingBottom: SIZES.gap, gap: SIZES.gap },
});

function InlineRows({ rowElements }) {
  return (
    <>
      {rowElements.slice(0, INITIAL_ROW_COUNT)}
      <BelowTheFold>{rowElements.slice(INITIAL_ROW_COUNT)}</BelowTheFold>
    </>
  );
}

function VirtualizedRows({ rows, header, headerRow, totalsRow, renderRow }) {
  const { rowHeight, viewportWidth, isScrollable, pinnedStyle } = useTableLayout();
  const [headerHeight, setHeaderHeight] = useState(0);
  const paddingBottom = useBottomClearance() + SIZES.gap;
  const items = useMemo(() => (rows.length === 0 ? [] : [HEADER_ITEM, ...rows]), [rows]);
  const listRef = useRef(null);
  useScrollToTop(listRef);
  return (
    <FlatList
      ref={listRef}
      testID="table-list"
      tabIndex={0}
      data={items}
      // Keyed by position, so that sorting updates the rendered rows instead of mounting others.
      keyExtractor={(item, index) => String(index)}
      renderItem={({ item, index }) => (index === 0 ? headerRow : renderRow(item, index - 1))}
      getItemLayout={(data, index) => ({
        index,
        length: rowHeight,
        offset: headerHeight + index * rowHeight,
      })}
      ListHeaderComponent={
        <Animated.View
          onLayout={({ nativeEvent }) => setHeaderHeight(nativeEvent.layout.height)}
          style={[styles.listHeader, { width: viewportWidth }, pinnedStyle]}
        >
          {header}
          {isScrollable && rows.length > 0 ? (
            <Text variant="caption">Swipe the table for more columns.</Text>
          ) : null}
        </Animated.View>
      }
      ListFooterComponent={totalsRow}
      stickyHeaderIndices={STICKY_INDICES}
      // Android clips by untransformed position, which would remove the pinned views.
      removeClippedSubviews={false}
      // The header fills most of the first screen, and a row has up to twenty cells.
      initialNumToRender={4}
      maxToRenderPerBatch={4}
      windowSize={3}
      style={layoutStyles.fill}
      contentContainerStyle={{ paddingBottom }}
    />
  );
}

/**
 * A striped table that sorts by any column and keeps its first column in view.
 *
 * - `columns` and `rows` are as in `herd/reports/cells.js`. Each row needs a unique `id`, and may
 *   have a `tone` (`warning` or `danger`). A column may fix its text `width`.
 * - `totals` is a row that is shown last.
 * - `onCellPress(row, column)` applies to the columns that have a `figure`.
 * - `sort` and `onSortChange` are optional, for a parent that needs the order.
 * - `isVirtualized` makes the table the screen's scrolling body, with `header` above the rows and
 *   the column headings kept in view. Without it, put the table inside a `ScrollBody`.
 */
export function Table({
  label,
  columns,
  rows,
  totals,
  sort: controlledSort,
  onSortChange,
  onRowPress,
  onCellPress,
  isVirtualized,
  header,
}) {
  const [localSort, setLocalSort] = useState(null);
  const sort = onSortChange ? controlledSort : localSort;
  const sortedRows = useMemo(() => sortRows(rows, sort), [rows, sort]);
  const headerRow = <HeaderRow sort={sort} onSortChange={onSortChange ?? setLocalSort} />;
  const totalsRow = totals && rows.length > 0 ? <TotalsRow totals={totals} /> : null;
  const renderRow = (row, index) => (
    <BodyRow
      key={index}
      row={row}
      index={index}
      onRowPress={onRowPress}
      onCellPress={onCellPress}
    />
  );

  return (
    <TableFrame
      label={label}
      columns={columns}
      rows={rows}
      totals={totals}
      style={isVirtualized ? styles.virtualized : styles.inline}
    >
      {isVirtualized ? (
        <VirtualizedRows
          rows={sortedRows}
          header={header}
          headerRow={headerRow}
          totalsRow={totalsRow}
          renderRow={renderRow}
        />
      ) : (
        <>
          {headerRow}
          <InlineRows rowElements={sortedRows.map(renderRow)} />
          {totalsRow}
        </>
      )}
    </TableFrame>
  );
}
