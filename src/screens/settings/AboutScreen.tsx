import { StyleSheet, View } from 'react-native';

import { Banner } from '../../components/ui/Banner';
import { Logo } from '../../components/ui/Logo';
import { MenuGroup } from '../../components/ui/MenuGroup';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { Text } from '../../components/ui/Text';
import { strings } from '../../i18n';
import { useServices } from '../../services/ServicesContext';
import { spacing } from '../../theme/tokens';
import { LinkRow } from './LinkRow';

function Topic({ title, text }: { title: string; text: string }) {
  return (
    <View style={styles.topic}>
      <Text variant="bodyStrong">{title}</Text>
      <Text color="textMuted">{text}</Text>
    </View>
  );
}

export function AboutScreen() {
  const { about } = strings.settings;
  const { config } = useServices();
  return (
    <Screen header={<ScreenHeader title={about.title} />}>
      <View style={styles.brand}>
        <Logo size={64} />
        <Text variant="title" style={styles.name}>
          {strings.common.appName}
        </Text>
        <Text variant="caption" color="textMuted">
          {about.version(config.appVersion)}
        </Text>
      </View>
      <Banner tone="info" title={about.noticeTitle} message={about.notice} />
      <MenuGroup title={about.methodsTitle}>
        <Topic
          title={about.estimatesTitle}
          text={about.estimates(config.aiProviderName)}
        />
        <Topic title={about.targetsTitle} text={about.targets} />
        <Topic title={about.expenditureTitle} text={about.expenditure} />
      </MenuGroup>
      <MenuGroup title={about.creditsTitle}>
        <Topic title={about.foodDataTitle} text={about.foodData} />
        <Topic title={about.designTitle} text={about.design} />
      </MenuGroup>
      <MenuGroup title={about.legalTitle}>
        <LinkRow label={about.terms} icon="document-text" url={config.termsUrl} />
        <LinkRow
          label={about.privacy}
          icon="shield-checkmark"
          iconColor="carbs"
          url={config.privacyUrl}
        />
      </MenuGroup>
    </Screen>
  );
}

const styles = StyleSheet.create({
  brand: { alignItems: 'center', paddingVertical: spacing.sm },
  name: { marginTop: spacing.sm },
  topic: { gap: spacing.xs, paddingVertical: spacing.block },
});
