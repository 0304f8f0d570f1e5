import type { Dispatch, JSX } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import {
  getPulseResult,
  isRejectedRow,
  MAX_BEAT_COUNT,
  PULSE_CHECK_SECONDS,
} from '../../../domain/session/pulseCheck';
import { useLiveClass, useLiveSession } from '../../../hooks/useLiveSession';
import { SPACING } from '../../../theme';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { FieldError } from '../../ui/FieldError';
import { ZoneButtons } from '../ZoneButtons';
import { describePulseResult } from './describePulseResult';
import { EntryBox } from './EntryBox';
import { Keypad } from './Keypad';
import { getSelectedRow, isAwaitingNext, type PulseForm, type PulseFormAction } from './pulseForm';
import { usePulseLayout } from './usePulseLayout';

interface EntryPadProps {
  form: PulseForm;
  dispatch: Dispatch<PulseFormAction>;
}

/** The selected student, with the keypad for a count and the buttons for a signalled zone. */
export function EntryPad({ form, dispatch }: EntryPadProps): JSX.Element {
  const row = getSelectedRow(form);
  const { isCompact, spacing } = usePulseLayout();
  const { zoneNames } = useLiveClass();
  const thresholds = useLiveSession(session => session.thresholds);
  const result = getPulseResult(row, thresholds);
  const description = result && describePulseResult(result, zoneNames, form.expectsDigit);

  return (
    <Card style={styles.card}>
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={[styles.content, { padding: spacing }]}
      >
        <View accessible aria-live="polite" style={[styles.student, { gap: spacing }]}>
          <EntryBox row={row} result={result} size={isCompact ? 44 : 64} />
          <View style={styles.text}>
            <AppText
              variant={isCompact ? 'bodyStrong' : 'heading'}
              numberOfLines={1}
              ellipsizeMode="middle"
            >
              {row.displayName}
            </AppText>
            {isRejectedRow(row) ? (
              <FieldError>
                {`Check count (max ${MAX_BEAT_COUNT} in ${PULSE_CHECK_SECONDS} s)`}
              </FieldError>
            ) : (
              <AppText
                variant={description?.isWarning ? 'captionStrong' : 'caption'}
                color={description?.isWarning ? 'danger' : 'textSecondary'}
              >
                {description?.text ?? 'Type the count or tap a zone'}
              </AppText>
            )}
          </View>
        </View>
        <Keypad
          studentName={row.displayName}
          expectedAction={getExpectedAction(form)}
          dispatch={dispatch}
        />
        {!isCompact && (
          <AppText variant="captionStrong" color="textSecondary">
            Or the zone shown with fingers
          </AppText>
        )}
        <ZoneButtons
          zoneNames={zoneNames}
          actionLabel={`Signalled by ${row.displayName}`}
          showsNumbers
          onSelect={zone => dispatch({ type: 'signalZone', zone })}
        />
      </ScrollView>
    </Card>
  );
}

function getExpectedAction(form: PulseForm): PulseFormAction['type'] | undefined {
  if (isRejectedRow(getSelectedRow(form))) {
    return 'deleteDigit';
  }
  return isAwaitingNext(form) ? 'selectNextRow' : undefined;
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, flexShrink: 1, padding: 0 },
  content: { flexGrow: 1, gap: SPACING.sm },
  student: { alignItems: 'center', flexDirection: 'row' },
  text: { flex: 1 },
});
