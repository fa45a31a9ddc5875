import { createContext, useCallback, useRef, useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { layout } from '../theme';
import { useRequired } from './required';

interface Overlay {
  draw: (content: ReactNode) => void;
  close: () => void;
}

const OverlayContext = createContext<(() => Overlay) | null>(null);

/**
 * Stacks dialogs over the app as plain views. iOS presents one native modal at a time, so those
 * would fail over each other and under the share sheet, and would hide toasts.
 */
export function OverlayProvider({ children }: { children: ReactNode }): ReactNode {
  const [layers, setLayers] = useState<ReadonlyMap<number, ReactNode>>(new Map());
  const lastId = useRef(0);

  const openOverlay = useCallback((): Overlay => {
    const id = ++lastId.current;
    Keyboard.dismiss();
    return {
      draw: (content) => setLayers((open) => new Map(open).set(id, content)),
      close: () => setLayers((open) => new Map([...open].filter(([other]) => other !== id))),
    };
  }, []);

  return (
    <OverlayContext value={openOverlay}>
      <View style={layout.fill} collapsable={false} aria-hidden={layers.size > 0}>
        {children}
      </View>
      {[...layers].map(([id, content], index) => (
        <View
          key={id}
          style={StyleSheet.absoluteFill}
          collapsable={false}
          aria-hidden={index < layers.size - 1}
        >
          {content}
        </View>
      ))}
    </OverlayContext>
  );
}

export function useOverlay(): () => Overlay {
  return useRequired(OverlayContext);
}
