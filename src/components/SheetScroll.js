import { useState } from 'react';
import { Platform, ScrollView } from 'react-native';

/** A sheet's content. While it overflows it is a stop for Tab, so that it can be scrolled even if it has no controls. */
export function SheetScroll({ style, children }) {
  const [room, setRoom] = useState(Infinity);
  const [needed, setNeeded] = useState(0);
  return (
    <ScrollView
      tabIndex={Platform.OS === 'web' && needed > room ? 0 : undefined}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={style}
      onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.height)}
      onContentSizeChange={(width, height) => setNeeded(height)}
    >
      {children}
    </ScrollView>
  );
}
