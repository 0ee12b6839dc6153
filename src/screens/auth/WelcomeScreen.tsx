import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Button } from '../../components/ui/Button';
import { Glow } from '../../components/ui/Glow';
import { Logo } from '../../components/ui/Logo';
import { Screen } from '../../components/ui/Screen';
import { Text } from '../../components/ui/Text';
import { TextButton } from '../../components/ui/TextButton';
import { strings } from '../../i18n';
import type { ScreenProps } from '../../navigation/routes';
import { spacing } from '../../theme/tokens';
import { AppleSignInButton } from './AppleSignInButton';
import { WelcomeIllustration } from './WelcomeIllustration';

// In a shorter window the illustration would push the headline out of view.
const MIN_HEIGHT_FOR_ILLUSTRATION = 640;

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>) {
  const { welcome, createAccount, signIn } = strings.auth;
  const { height } = useWindowDimensions();
  return (
    <Screen
      background={<Glow centerX={50} centerY={27} radiusX={90} radiusY={42} />}
      footer={
        <>
          <Button label={createAccount} onPress={() => navigation.navigate('SignUp')} />
          <AppleSignInButton />
          <View style={styles.signIn}>
            <Text color="textMuted">{welcome.haveAccount}</Text>
            <TextButton label={signIn} onPress={() => navigation.navigate('SignIn')} />
          </View>
        </>
      }
    >
      <View style={styles.brand}>
        <Logo size={30} />
        <Text variant="heading" style={styles.brandName}>
          {strings.common.appName}
        </Text>
      </View>
      <View style={styles.hero}>
        {height >= MIN_HEIGHT_FOR_ILLUSTRATION && <WelcomeIllustration />}
        <View style={styles.texts}>
          <Text role="heading" variant="display" isCentered>
            {welcome.headline}
          </Text>
          <Text color="textMuted" isCentered style={styles.subtitle}>
            {welcome.subtitle}
          </Text>
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  brand: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingTop: spacing.md,
  },
  brandName: { fontSize: 20, lineHeight: 26 },
  hero: { flexGrow: 1, justifyContent: 'center', gap: 32 },
  texts: { alignItems: 'center', gap: 10 },
  subtitle: { maxWidth: 290, fontSize: 16, lineHeight: 22 },
  signIn: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: spacing.xs,
  },
});
