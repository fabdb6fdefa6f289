import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { NumberCell } from '../../../components/NumberCell';
import { formatNumber } from '../../../utils/format';

// Tab keeps its usual order here, to reach the buttons between the cells.
const MOVES = ['up', 'down'];

/** A line's quantity, from an entry of readQty. `onType(productId)` with no text asks for the first figure back. */
export function QtyCell({ label, entry: { productId, text, value, problem }, focus, onType }) {
  const [typing, setTyping] = useState(false);
  const cell = { row: productId, column: 'qty' };

  function change(typed) {
    setTyping(typed !== undefined);
    onType(productId, typed);
  }

  return (
    <View style={styles.cell}>
      <NumberCell
        ref={(input) => focus.register(cell, input)}
        label={label}
        text={(typing || problem ? text : null) ?? formatNumber(value)}
        state={problem && 'invalid'}
        typing={typing}
        onType={change}
        onLeave={() => setTyping(false)}
        onRevert={() => change()}
        onUndo={() => change()}
        onMove={(direction) => MOVES.includes(direction) && focus.move(cell, direction)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { width: 104 },
});
