import { StyleSheet } from 'react-native';

import { Text } from '../../components/ui/Text';
import { showErrorToast } from '../../components/ui/toast';
import { strings } from '../../i18n';
import { useServices } from '../../services/ServicesContext';

export function LegalNotice() {
  const { config, systemSettings } = useServices();
  const { prefix, terms, conjunction, privacy, suffix } = strings.auth.legal;

  const renderLink = (label: string, url: string) => (
    <Text
      role="link"
      variant="small"
      color="textMuted"
      style={styles.link}
      onPress={() => systemSettings.openUrl(url).catch(showErrorToast)}
    >
      {label}
    </Text>
  );

  return (
    <Text variant="small" color="textMuted" isCentered>
      {prefix}
      {renderLink(terms, config.termsUrl)}
      {conjunction}
      {renderLink(privacy, config.privacyUrl)}
      {suffix}
    </Text>
  );
}

const styles = StyleSheet.create({ link: { textDecorationLine: 'underline' } });
