import { Card } from '../../components/ui/Card';
import { FieldError } from '../../components/ui/FieldError';
import { Input } from '../../components/ui/Input';
import { SectionHeader } from '../../components/ui/SectionHeader';
import { LIMITS } from '../../domain/records';
import { useFormatters } from '../../hooks/useFormatters';
import { strings } from '../../i18n';
import { createStyles } from '../../theme/createStyles';

export const TRANSCRIPT_BOX_HEIGHT = 190;

interface TranscriptFieldProps {
  value: string;
  /** How many characters over the meal text's limit `value` is. */
  excessLength: number;
  onChange: (value: string) => void;
}

export function TranscriptField({ value, excessLength, onChange }: TranscriptFieldProps) {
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
      <Card style={[styles.box, isTooLong && styles.invalidBox]}>
        <Input
          label={text.label}
          variant="mealText"
          multiline
          value={value}
          onChangeText={onChange}
          style={styles.input}
        />
      </Card>
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  box: { height: TRANSCRIPT_BOX_HEIGHT, borderColor: colors.primary },
  invalidBox: { borderColor: colors.danger },
  input: { flex: 1 },
}));
