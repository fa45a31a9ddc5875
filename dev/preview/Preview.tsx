import { use, type ReactNode } from 'react';
import { Pressable, StyleSheet, Text, useWindowDimensions, View } from 'react-native';
import { App } from '../../src/App';
import { layout, RADIUS, SPACE, TYPE } from '../../src/theme';
import type { Services } from '../../src/types/services';
import { isEmpty } from './startPreview';
import { restartEmpty } from './storage';

const PHONE_WIDTH = 390;
const WIDE_WINDOW = 700;

export function Preview({ starting }: { starting: Promise<Services | null> }): ReactNode {
  const services = use(starting);
  const isWide = useWindowDimensions().width >= WIDE_WINDOW;

  if (!services) {
    return (
      <View style={styles.desk}>
        <Text style={[TYPE.body, styles.panel]}>
          Canebook is open in another tab, and a browser lends its database to one tab at a time.
          Close that tab, then reload this one.
        </Text>
      </View>
    );
  }
  return (
    <View style={styles.desk}>
      <View style={isWide ? styles.phone : layout.fill}>
        <App services={services} />
      </View>
      {isWide && (
        <View style={styles.panel}>
          <Text style={TYPE.heading}>Canebook preview</Text>
          <Text style={TYPE.caption}>The phone app, with its log stored in this browser.</Text>
          <PanelButton label="Load sample data" onPress={() => void loadSample(services)} />
          <PanelButton label="Reset" onPress={() => restartEmpty('')} />
        </View>
      )}
    </View>
  );
}

async function loadSample(services: Services): Promise<void> {
  if ((await isEmpty(services)) || confirm('Replace this log with the sample?'))
    restartEmpty('?sample');
}

function PanelButton({ label, onPress }: { label: string; onPress: () => void }): ReactNode {
  return (
    <Pressable role="button" onPress={onPress} style={styles.button}>
      <Text style={TYPE.strong}>{label}</Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  desk: { flex: 1, flexDirection: 'row', justifyContent: 'center', backgroundColor: '#D9D4C9' },
  phone: { width: PHONE_WIDTH, overflow: 'hidden', boxShadow: '0 0 32px #0003' },
  panel: { width: 260, padding: SPACE.xl, gap: SPACE.m },
  button: {
    alignItems: 'center',
    padding: SPACE.m,
    borderRadius: RADIUS.control,
    backgroundColor: 'white',
  },
});
