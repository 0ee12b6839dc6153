import { Pressable, StyleSheet, View } from 'react-native';

import type { Services } from '../../src/services/services';
import { useStandInSettings } from '../standInSettingsStore';
import { DevMenuPanel } from './DevMenuPanel';
import { useDevMenu } from './devMenuStore';

/** A handle in the screen's right margin, which opens the stand-in settings. */
export function DevMenu({ services }: { services: Services }) {
  const isOpen = useDevMenu((state) => state.isOpen);
  const isButtonShown = useStandInSettings((settings) => settings.menuButton === 'shown');

  if (isOpen) {
    return (
      <DevMenuPanel
        services={services}
        onClose={() => useDevMenu.setState({ isOpen: false })}
      />
    );
  }
  if (!isButtonShown) return null;
  return (
    <Pressable
      role="button"
      aria-label="Dev menu"
      style={styles.button}
      onPress={() => useDevMenu.setState({ isOpen: true })}
    >
      <View style={styles.handle} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    top: '45%',
    right: 0,
    width: 18,
    height: 56,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
  handle: {
    width: 4,
    height: 36,
    borderTopLeftRadius: 4,
    borderBottomLeftRadius: 4,
    backgroundColor: 'rgba(128, 140, 160, 0.45)',
  },
});
