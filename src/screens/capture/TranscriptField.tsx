import { FieldError } from '../../components/ui/FieldError';
import { useCardStyles } from '../../components/ui/Card';
import { Input } from '../../components/ui/Input';
import { SectionHeader } from '../../components/ui/SectionHeader';
import { LIMITS } from '../../domain/records';
import { useFormatters } from '../../hooks/useFormatters';
import { strings } from '../../i18n';
import { createStyles } from '../../theme/createStyles';
import { spacing } from '../../theme/tokens';

export const TRANSCRIPT_BOX_HEIGHT = 190;

interface TranscriptFieldProps {
  value: string;
  /** How many characters over the meal text's limit `value` is. */
  excessLength: number;
  onChange: (value: string) => void;
}

export function TranscriptField({ value, excessLength, onChange }: TranscriptFieldProps) {
  const cardStyles = useCardStyles();
  const styles = useStyles();
  const { formatNumber } = useFormatters();
  const text = strings.capture.transcript;
  const isTooLong = excessLength > 0;

  return (
    <>
      <SectionHeader title={text.label} detail={text.editHint} />
      {isTooLong && (
        <FieldError
          message={text.tooLong(
            formatNumber(excessLength),
            formatNumber(LIMITS.sourceTextLength.max),
          )}
        />
      )}
      <Input
        label={text.label}
        variant="mealText"
        multiline
        value={value}
        onChangeText={onChange}
        style={[cardStyles.plain, styles.input, isTooLong && styles.invalidInput]}
      />
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  input: {
    height: TRANSCRIPT_BOX_HEIGHT,
    paddingTop: spacing.lg,
    borderColor: colors.primary,
  },
  invalidInput: { borderColor: colors.danger },
}));
