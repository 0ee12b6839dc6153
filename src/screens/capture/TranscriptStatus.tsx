import { StyleSheet } from 'react-native';

import { Card } from '../../components/ui/Card';
import { EmptyState } from '../../components/ui/EmptyState';
import { SectionHeader } from '../../components/ui/SectionHeader';
import { Skeleton } from '../../components/ui/Skeleton';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { strings } from '../../i18n';
import { getErrorText } from '../../i18n/errors';
import { spacing } from '../../theme/tokens';
import { TRANSCRIPT_BOX_HEIGHT } from './TranscriptField';
import type { Transcription } from './useTranscription';

type PendingTranscription = Exclude<Transcription, { status: 'ready' }>;

function describeProblem(transcription: PendingTranscription) {
  const text = strings.capture.transcript;
  switch (transcription.status) {
    case 'loading':
      return undefined;
    case 'offline':
      return {
        icon: 'cloud-offline',
        title: text.offlineTitle,
        message: `${text.offlineMessage} ${text.recordingKept}`,
      } as const;
    case 'silent':
      return {
        icon: 'mic-off',
        title: text.silentTitle,
        message: text.silentMessage,
      } as const;
    case 'failed':
      return {
        icon: 'alert-circle',
        title: text.failedTitle,
        message: `${getErrorText(transcription.error)} ${text.recordingKept}`,
      } as const;
  }
}

/** Stands in for the transcript while it loads, or says why there is none. */
export function TranscriptStatus({
  transcription,
}: {
  transcription: PendingTranscription;
}) {
  const text = strings.capture.transcript;
  const problem = describeProblem(transcription);
  useAnnouncement(problem?.title);

  if (problem) return <EmptyState {...problem} iconColor="warning" />;
  return (
    <>
      <SectionHeader title={text.label} detail={text.transcribing} />
      <Card
        accessible
        role="progressbar"
        aria-label={text.transcribing}
        style={styles.box}
      >
        <Skeleton height={18} />
        <Skeleton height={18} width="85%" />
        <Skeleton height={18} width="45%" />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  box: { minHeight: TRANSCRIPT_BOX_HEIGHT, gap: spacing.md },
});
