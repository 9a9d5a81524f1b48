import { sum } from 'es-toolkit';
import { createContext, useContext, useEffect, useMemo, useRef, useState } from 'react';
import { Animated, useWindowDimensions, View } from 'react-native';
import { MAX_TEXT_SCALE, SIZES } from '../theme.js';
import { CELL_PADDING, computeColumnWidths, getLeftPadding } from './columnWidths.js';

const TableLayoutContext = createContext(null);

/** Returns `{ columns, cellStyles, rowHeight, viewportWidth, isScrollable, pinnedStyle }`. */
export function useTableLayout() {
  return useContext(TableLayoutContext);
}

/**
 * Scrolls a table horizontally. A view with `pinnedStyle` is translated by the scroll offset on the
 * UI thread, so it stays in view; React Native's own sticky headers work the same way.
 */
export function TableFrame({ label, columns, rows, totals, style, children }) {
  const { width: windowWidth, fontScale: systemFontScale } = useWindowDimensions();
  const fontScale = Math.min(systemFontScale, MAX_TEXT_SCALE);
  const [viewportWidth, setViewportWidth] = useState(
    Math.min(windowWidth, SIZES.maxContentWidth) - 2 * SIZES.gutter,
  );
  const [scrollX] = useState(() => new Animated.Value(0));
  const trackScroll = useMemo(
    () =>
      Animated.event([{ nativeEvent: { contentOffset: { x: scrollX } } }], {
        useNativeDriver: true,
      }),
    [scrollX],
  );

  const layout = useMemo(() => {
    const widths = computeColumnWidths({ columns, rows, totals }, { viewportWidth, fontScale });
    return {
      columns,
      viewportWidth,
      tableWidth: rows.length === 0 ? viewportWidth : sum(widths),
      isScrollable: Math.floor(sum(widths)) > viewportWidth,
      cellStyles: widths.map((width, index) => ({
        width,
        paddingLeft: getLeftPadding(columns, index),
        paddingRight: CELL_PADDING,
      })),
      rowHeight: Math.ceil(SIZES.touchTarget * Math.max(fontScale, 1)),
      pinnedStyle: { transform: [{ translateX: scrollX }] },
    };
  }, [columns, rows, totals, viewportWidth, fontScale, scrollX]);

  const scrollViewRef = useRef(null);
  const firstColumnKey = columns[0].key;
  useEffect(() => {
    scrollViewRef.current.scrollTo({ x: 0, animated: false });
  }, [firstColumnKey]);

  function measureViewport({ nativeEvent }) {
    // A screen that is hidden behind another one can report a width of 0.
    if (nativeEvent.layout.width > 0) setViewportWidth(nativeEvent.layout.width);
  }

  return (
    <Animated.ScrollView
      ref={scrollViewRef}
      horizontal
      role="group"
      aria-label={label}
      tabIndex={0}
      bounces={false}
      overScrollMode="never"
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={1}
      onScroll={trackScroll}
      onLayout={measureViewport}
      style={style}
    >
      <TableLayoutContext value={layout}>
        <View style={{ width: layout.tableWidth }}>{children}</View>
      </TableLayoutContext>
    </Animated.ScrollView>
  );
}
