import { useImperativeHandle, useRef, useState } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';

const PINNED_HEAD = [0];
const SPARE_ROWS = 6;

/**
 * Any number of rows of one height under a pinned `head`, drawing only those near the view. `ref.reveal(index)` scrolls
 * to a row and draws it at once. FlatList would draw it a moment later, when a quick typist's next key has gone astray.
 * Rows can be revealed once `onMeasured` has been called.
 */
export function GridRows({ ref, label, head, rows, rowHeight, renderRow, onMeasured }) {
  const scroller = useRef(null);
  const port = useRef({ offset: 0, height: 0, headHeight: 0 });
  const [topRow, setTopRow] = useState(0);
  const inView = Math.ceil(useWindowDimensions().height / rowHeight);
  const top = Math.max(0, Math.min(topRow, rows.length - inView));
  const first = Math.max(0, top - SPARE_ROWS);

  function scrolledTo(offset) {
    port.current.offset = offset;
    setTopRow(Math.floor(offset / rowHeight));
  }

  // Left to itself, a browser would jump by half a page, or leave the row hidden under the head.
  function reveal(index) {
    const { offset, height, headHeight } = port.current;
    const y = Math.min(index * rowHeight, Math.max(offset, (index + 1) * rowHeight + headHeight - height));
    if (y === offset || height === 0) return;
    scrolledTo(y);
    scroller.current.scrollTo({ y, animated: false });
  }
  useImperativeHandle(ref, () => ({ reveal }));

  function measured(name, { nativeEvent }) {
    port.current[name] = nativeEvent.layout.height;
    onMeasured?.();
  }

  return (
    <ScrollView
      ref={scroller}
      role="table"
      aria-label={label}
      stickyHeaderIndices={PINNED_HEAD}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={1}
      onScroll={({ nativeEvent }) => scrolledTo(nativeEvent.contentOffset.y)}
      onLayout={(event) => measured('height', event)}
    >
      <View onLayout={(event) => measured('headHeight', event)}>{head}</View>
      <View style={{ height: rows.length * rowHeight, paddingTop: first * rowHeight, overflowAnchor: 'none' }}>
        {rows.slice(first, top + inView).map(renderRow)}
      </View>
    </ScrollView>
  );
}
