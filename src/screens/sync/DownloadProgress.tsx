import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useStore } from 'zustand';

import { Logo } from '../../components/ui/Logo';
import { NumberText, Text } from '../../components/ui/Text';
import { useFormatters } from '../../hooks/useFormatters';
import { strings } from '../../i18n';
import { useStores } from '../../store/StoreProvider';
import type { SyncStatus } from '../../sync/syncController';
import { createStyles } from '../../theme/createStyles';
import { durationsMs, radii, sizes, spacing } from '../../theme/tokens';

const MIN_VISIBLE_PERCENT = 4;

function calculatePercent({ download }: SyncStatus): number {
  if (!download) return 0;
  const totalCount = download.receivedCount + download.remainingCount;
  return totalCount === 0 ? 100 : Math.floor((100 * download.receivedCount) / totalCount);
}

export function DownloadProgress() {
  const styles = useStyles();
  const { formatNumber } = useFormatters();
  const percent = useStore(useStores().sync.statusStore, calculatePercent);
  const text = strings.sync.firstDownload;
  const fillStyle = useAnimatedStyle(() => ({
    width: withTiming<`${number}%`>(`${Math.max(percent, MIN_VISIBLE_PERCENT)}%`, {
      duration: durationsMs.medium,
    }),
  }));

  return (
    <View style={styles.container}>
      <Logo size={72} />
      <View style={styles.block}>
        <Text role="heading" variant="heading" isCentered>
          {text.title}
        </Text>
        <Text color="textMuted" isCentered>
          {text.message}
        </Text>
      </View>
      <View
        accessible
        role="progressbar"
        aria-label={text.progressLabel}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={styles.block}
      >
        <View style={styles.track}>
          <Animated.View style={[styles.fill, fillStyle]} />
        </View>
        <NumberText variant="caption" color="textMuted" isCentered>
          {text.formatPercent(formatNumber(percent))}
        </NumberText>
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxl,
  },
  block: { width: '100%', maxWidth: 290, gap: spacing.sm },
  track: { borderRadius: radii.full, backgroundColor: colors.control },
  fill: {
    height: sizes.macroBar,
    borderRadius: radii.full,
    backgroundColor: colors.primary,
  },
}));
