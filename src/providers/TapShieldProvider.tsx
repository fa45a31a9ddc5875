import { createContext, useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useRequired } from './required';

const SHIELD_MS = 450;
const HEIGHT = 56;

interface Tap {
  pageY: number;
}

const ShieldContext = createContext<((tap: Tap) => void) | null>(null);

/** Briefly covers the place of a tap, so that a second one lands on nothing, on any screen. */
export function TapShieldProvider({ children }: { children: ReactNode }): ReactNode {
  const [tap, setTap] = useState<Tap | null>(null);

  useEffect(() => {
    if (!tap) return;
    const timer = setTimeout(() => setTap(null), SHIELD_MS);
    return () => clearTimeout(timer);
  }, [tap]);

  return (
    <ShieldContext value={setTap}>
      {children}
      {tap && <View collapsable={false} style={[styles.shield, { top: tap.pageY - HEIGHT / 2 }]} />}
    </ShieldContext>
  );
}

export function useTapShield(): (tap: Tap) => void {
  return useRequired(ShieldContext);
}

const styles = StyleSheet.create({
  shield: { position: 'absolute', left: 0, right: 0, height: HEIGHT },
});
