import { StyleSheet, View } from 'react-native';

import { Text } from '../../components/ui/Text';
import { showErrorToast } from '../../components/ui/toast';
import { Touchable } from '../../components/ui/Touchable';
import { strings } from '../../i18n';
import type { Plan } from '../../services/billing';
import { useServices } from '../../services/ServicesContext';
import { sizes, spacing } from '../../theme/tokens';
import { formatPrice } from './planPricing';

/** The renewal terms and the two links that the stores require beside a purchase button. */
export function StoreDisclosure({ plan }: { plan: Plan | undefined }) {
  const { config, locale, systemSettings } = useServices();
  const text = strings.paywall;
  const links = [
    { label: text.terms, url: config.termsUrl },
    { label: text.privacy, url: config.privacyUrl },
  ];

  return (
    <View>
      {plan && (
        <Text variant="small" color="textMuted" isCentered>
          {text.plans[plan.id].renewal(formatPrice(plan, locale.languageTag))}
        </Text>
      )}
      <View style={styles.links}>
        {links.map(({ label, url }) => (
          <Touchable
            key={label}
            role="link"
            label={label}
            style={styles.link}
            onPress={() => systemSettings.openUrl(url).catch(showErrorToast)}
          >
            <Text variant="small" color="textMuted" style={styles.linkText}>
              {label}
            </Text>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', justifyContent: 'center', marginVertical: -10 },
  link: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
  },
  linkText: { textDecorationLine: 'underline' },
});
