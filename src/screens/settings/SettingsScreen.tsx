import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import app from '../../../app.json';
import { Card, RowCard } from '../../components/Card';
import { TabHeader } from '../../components/Header';
import { ReedArt } from '../../components/reeds/ReedArt';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { Caption, Text } from '../../components/Text';
import { layout } from '../../theme';
import type { Navigation } from '../../types/routes';
import { useBackup } from './useBackup';

export function SettingsScreen(): ReactNode {
  const navigation = useNavigation<Navigation>();
  const backup = useBackup();
  return (
    <Screen header={<TabHeader title="Settings" />}>
      <Section title="New reeds">
        <RowCard>
          <Row
            icon="format-list-numbered"
            title="Break-in cycles"
            subtitle="The steps that ease a reed into play"
            onPress={() => navigation.navigate('Cycles')}
          />
        </RowCard>
      </Section>
      <Section title="Backup">
        <RowCard>
          <Row
            icon="tray-arrow-up"
            title="Export backup"
            subtitle="Your records and recordings in one file"
            onPress={backup.exportLog}
          />
          <Row
            icon="tray-arrow-down"
            title="Restore backup"
            subtitle="Replaces everything on this phone"
            onPress={backup.restoreLog}
          />
        </RowCard>
        <Caption>Your log lives only on this phone, so an export is how you keep a copy.</Caption>
      </Section>
      <Section title="About">
        <Card>
          <View style={layout.row}>
            <ReedArt type="clarinet" height={48} />
            <View style={layout.fill}>
              <Text variant="heading">{app.expo.name}</Text>
              <Caption>{`Version ${app.expo.version}`}</Caption>
            </View>
          </View>
          <Text>
            Canebook works offline, with no account, ads or tracking. Every feature is free.
          </Text>
        </Card>
      </Section>
    </Screen>
  );
}
