import { useState } from 'react';
import { View } from 'react-native';

import { Card } from '../../../components/ui/Card';
import { FieldError } from '../../../components/ui/FieldError';
import { Input } from '../../../components/ui/Input';
import { NumberText } from '../../../components/ui/Text';
import { showErrorToast } from '../../../components/ui/toast';
import {
  getUnsavedMeal,
  isDraftTextTooLong,
  type MealDraft,
} from '../../../domain/mealDraft';
import { countCodePoints, LIMITS } from '../../../domain/records';
import { useFormatters } from '../../../hooks/useFormatters';
import { strings } from '../../../i18n';
import { useDraftActions } from '../../../store/draft';
import { useIsOnline } from '../../../store/sessionHooks';
import { createStyles } from '../../../theme/createStyles';
import { spacing } from '../../../theme/tokens';
import { CaptureNotices } from '../../capture/CaptureNotices';
import { PhotoButton } from '../../capture/PhotoButton';
import { PhotoPreview } from '../../capture/PhotoPreview';
import { RecordButton } from '../../capture/RecordButton';
import { usePhotoCapture } from '../../capture/usePhotoCapture';
import { useVoiceCapture } from '../../capture/useVoiceCapture';
import { useAiConsentRequest } from '../useAiConsentRequest';
import { useIsCompactLayout } from './useIsCompactLayout';

const MAX_LENGTH = LIMITS.sourceTextLength.max;
/** A paste past `MAX_LENGTH` is kept for the user to shorten, up to this length. */
const MAX_PASTE_LENGTH = 10 * MAX_LENGTH;
/** The counter can take a line of its own, so the compact layout shows it late. */
const COMPACT_COUNTER_THRESHOLD = 0.8 * MAX_LENGTH;
/** About two lines on a narrow phone. */
const SHORT_TEXT_LENGTH = 40;

interface MealTextBoxProps {
  draft: MealDraft;
  isInputMissing: boolean;
}

export function MealTextBox({ draft, isInputMissing }: MealTextBoxProps) {
  const styles = useStyles();
  const { updateDraft } = useDraftActions(showErrorToast);
  const { formatNumber } = useFormatters();
  const isOnline = useIsOnline();
  const isCompact = useIsCompactLayout();
  const [isFocused, setIsFocused] = useState(false);
  const length = countCodePoints(draft.text);
  const isTooLong = isDraftTextTooLong(draft);
  const labels = strings.meal.add;

  const photo = usePhotoCapture({
    onChange: (photoPath) => updateDraft(() => ({ photoPath })),
  });
  const voice = useVoiceCapture({
    ensureConsent: useAiConsentRequest(),
    typedLength: length,
    onTranscript: (transcript) =>
      updateDraft(({ text }) => ({
        text: `${text.trimEnd()} ${transcript}`.trimStart(),
        hasTranscript: true,
      })),
  });

  const changeText = (text: string) =>
    updateDraft(({ hasTranscript }) => ({
      text,
      hasTranscript: hasTranscript && text !== '',
      status: 'draft',
    }));

  return (
    <>
      <CaptureNotices photo={photo} voice={voice} />
      <Card
        style={[
          styles.box,
          isFocused && styles.focused,
          (isTooLong || isInputMissing) && styles.invalid,
        ]}
      >
        <Input
          multiline
          variant="mealText"
          label={labels.textLabel}
          placeholder={labels.placeholder}
          autoFocus={!getUnsavedMeal(draft)}
          maxLength={MAX_PASTE_LENGTH}
          value={draft.text}
          onChangeText={changeText}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[
            styles.input,
            isCompact && styles.compactInput,
            length > SHORT_TEXT_LENGTH && styles.longInput,
          ]}
        />
        <PhotoPreview photoPath={draft.photoPath} capture={photo} />
        <View style={styles.controls}>
          <PhotoButton capture={photo} hasPhoto={!!draft.photoPath} />
          <RecordButton capture={voice} disabled={!isOnline} />
          {(!isCompact || length >= COMPACT_COUNTER_THRESHOLD) && (
            <NumberText
              variant="caption"
              color={isTooLong ? 'danger' : 'textMuted'}
              style={styles.counter}
            >
              {labels.counter(formatNumber(length), formatNumber(MAX_LENGTH))}
            </NumberText>
          )}
        </View>
      </Card>
      {isTooLong && <FieldError message={labels.textTooLong(formatNumber(MAX_LENGTH))} />}
      {isInputMissing && <FieldError message={labels.textRequired} />}
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  box: { gap: spacing.md },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.danger },
  input: { minHeight: 108, maxHeight: 216 },
  compactInput: { minHeight: 54, maxHeight: 108 },
  longInput: { minHeight: 108 },
  controls: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
  },
  counter: { flexGrow: 1, textAlign: 'right' },
}));
