import { useState } from 'react';
import { Platform, ScrollView, StyleSheet, Text, View } from 'react-native';

import type { Services } from '../../src/services/services';
import { standInSettingsSchema, type StandInSettings } from '../standInSettings';
import { saveStandInSettings, useStandInSettings } from '../standInSettingsStore';
import testLogins from '../test-logins.json';
import { ChoiceRow } from './ChoiceRow';
import { callDevServer } from './devServer';

type SettingName = keyof StandInSettings;

const SERVER_SETTINGS = { estimator: 'Estimator', transcriber: 'Transcriber' };
const BILLING_SETTINGS = {
  plans: 'Plans',
  purchase: 'Purchase',
  restore: 'Restore finds',
};
const PREVIEW_SETTINGS = {
  cameraPermission: 'Camera permission',
  microphonePermission: 'Microphone permission',
  notificationPermission: 'Notification permission',
  appleButton: 'Apple button (after a reload)',
  safeArea: 'Safe area (after a reload)',
};

interface DevMenuPanelProps {
  services: Services;
  onClose: () => void;
}

export function DevMenuPanel({ services, onClose }: DevMenuPanelProps) {
  const settings = useStandInSettings();
  const [status, setStatus] = useState('Server settings apply to the signed-in account.');

  async function sendRequest(method: 'PUT' | 'POST', path: string, body: object) {
    try {
      await callDevServer(services, method, path, body);
      setStatus(`${method} ${path} ${JSON.stringify(body)}`);
      return true;
    } catch (error) {
      setStatus(String(error));
      return false;
    }
  }

  async function changeSetting(name: SettingName, value: string) {
    const changed = standInSettingsSchema.parse({ ...settings, [name]: value });
    if (name in SERVER_SETTINGS) {
      const { estimator, transcriber } = changed;
      if (!(await sendRequest('PUT', '/dev/stand-ins', { estimator, transcriber })))
        return;
    }
    await saveStandInSettings(changed);
  }

  const renderSettings = (labels: Partial<Record<SettingName, string>>) =>
    (Object.entries(labels) as [SettingName, string][]).map(([name, label]) => (
      <ChoiceRow
        key={name}
        label={label}
        choices={standInSettingsSchema.shape[name].unwrap().options}
        selectedChoice={settings[name]}
        onChoose={(value) => void changeSetting(name, value)}
      />
    ));

  return (
    <View role="dialog" aria-label="Dev menu" aria-modal style={styles.panel}>
      <ChoiceRow label="Dev menu" choices={['Close']} onChoose={onClose} />
      <Text role="status" style={styles.note}>
        {status}
      </Text>
      <ScrollView contentContainerStyle={styles.rows}>
        {renderSettings(SERVER_SETTINGS)}
        <ChoiceRow
          label="Pro on the server"
          choices={['grant', 'expire']}
          onChoose={(action) => void sendRequest('POST', '/dev/billing', { action })}
        />
        {renderSettings(BILLING_SETTINGS)}
        {Platform.OS === 'web' && renderSettings(PREVIEW_SETTINGS)}
        {Object.values(testLogins).map(({ email, password }) => (
          <Text key={email} selectable style={styles.note}>
            {email} / {password}
          </Text>
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    position: 'absolute',
    inset: 0,
    zIndex: 1000,
    gap: 8,
    paddingHorizontal: 16,
    paddingTop: 56,
    backgroundColor: '#111418',
  },
  rows: { gap: 10, paddingBottom: 48 },
  note: { color: '#AAB2BF', fontSize: 13 },
});
