import { NavigationContext } from '@react-navigation/native';
import { use, useId, useLayoutEffect, useSyncExternalStore } from 'react';
import { Keyboard, Modal, StyleSheet, View } from 'react-native';
import { createListeners } from '../utils/listeners';

const ORIENTATIONS = ['portrait', 'landscape'];

const listeners = createListeners();
let layers = [];

function setLayers(next) {
  layers = next;
  listeners.notify();
}

/**
 * Covers the screen on iOS, which ignores a second modal beside the first, and can freeze when one closes together with
 * the one that holds it. So the first to open owns the only native modal, and draws later ones as layers inside it.
 * Those get new props one commit late, so a text box in one must keep its text inside the layer, or its cursor jumps.
 */
export function SharedModal({ children }) {
  const id = useId();
  const screen = use(NavigationContext);
  const open = useSyncExternalStore(listeners.subscribe, () => layers);

  useLayoutEffect(() => {
    // A keyboard that is up already would cover the new layer, which hears only of one that appears.
    Keyboard.dismiss();
    setLayers([...layers, { id }]);
    return () => setLayers(layers.filter((layer) => layer.id !== id));
  }, [id]);

  useLayoutEffect(() => {
    setLayers(layers.map((layer) => (layer.id === id ? { id, screen, children } : layer)));
  }, [id, screen, children]);

  if (open[0]?.id !== id) return null;
  // A layer gets the owner's contexts, so one from another screen waits for its turn.
  const shown = open.filter((layer) => layer.id === id || !layer.screen || layer.screen === screen);
  return (
    <Modal transparent supportedOrientations={ORIENTATIONS}>
      {shown.map((layer) => (
        <View key={layer.id} aria-hidden={layer !== shown.at(-1)} collapsable={false} style={StyleSheet.absoluteFill}>
          {layer.id === id ? children : layer.children}
        </View>
      ))}
    </Modal>
  );
}
