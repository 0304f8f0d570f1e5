import { useState, type JSX } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { getObservableStudentIds, hasExpiringHold } from '../../../domain/session/observation';
import { getZoneValue, type Zone } from '../../../domain/zones';
import { useBreakpoints } from '../../../hooks/useBreakpoints';
import { useLiveClass, useLiveSession } from '../../../hooks/useLiveSession';
import { useNoticeStore, useSessionStore } from '../../../hooks/useStores';
import type { RenewalResult, Undo } from '../../../store/session/sessionCommands';
import { SPACING } from '../../../theme';
import { formatCount } from '../../../utils/format';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { ZoneButtons } from '../ZoneButtons';

export interface ClassRating {
  /** "Rated 30 students Push" */
  description: string;
  undoRating: Undo;
}

interface RateAllBarProps {
  /** Limits the rating to these students. */
  selectedIds?: string[];
  /** Puts the label above the zone buttons, where one row would make them too narrow to tap. */
  isStacked?: boolean;
  /** Called after a rating is recorded. */
  onRate(rating: ClassRating): void;
  onRenew?(result: RenewalResult): void;
  style?: StyleProp<ViewStyle>;
}

/** Rates every student without a recent strap reading in one tap. It shows no names. */
export function RateAllBar({
  selectedIds,
  isStacked = false,
  onRate,
  onRenew,
  style,
}: RateAllBarProps): JSX.Element {
  const { isNarrow } = useBreakpoints();
  const { zoneNames } = useLiveClass();
  const studentCount = useLiveSession(
    session => getObservableStudentIds(session, selectedIds).length,
  );
  const offersRenewal = useLiveSession(hasExpiringHold) && !selectedIds;
  const rateStudents = useSessionStore(state => state.rateStudents);
  const renewHolds = useSessionStore(state => state.renewHolds);
  const showToast = useNoticeStore(state => state.showToast);
  const [ratingCount, setRatingCount] = useState(0);
  const labelStyle = isNarrow ? styles.narrowLabel : styles.label;

  function handleRate(zone: Zone): void {
    const undoRating = rateStudents(zone, selectedIds);
    const description = `Rated ${formatCount(studentCount, 'student')} ${getZoneValue(zoneNames, zone)}`;
    showToast(description, { label: 'Undo', onPress: undoRating });
    setRatingCount(ratingCount + 1);
    onRate({ description, undoRating });
  }

  function handleRenew(): void {
    const result = renewHolds();
    showToast(describeRenewal(result));
    onRenew?.(result);
  }

  return (
    <View style={[isStacked ? styles.stack : styles.bar, style]}>
      {/* The label and the button share one fixed width, so the zone buttons never move. */}
      <View style={!isStacked && labelStyle}>
        {offersRenewal ? (
          <Button label="Still the same" isCompact onPress={handleRenew} />
        ) : (
          <AppText variant="captionStrong" maxFontSizeMultiplier={1.1}>
            {selectedIds ? getSelectionLabel(studentCount) : getClassLabel(studentCount)}
          </AppText>
        )}
      </View>
      <ZoneButtons
        // To the double-tap guard these are new controls. A second rating would take over the Undo.
        key={ratingCount}
        zoneNames={zoneNames}
        actionLabel={selectedIds ? 'Rate selected' : 'Rate all'}
        isDisabled={studentCount === 0}
        onSelect={handleRate}
        style={!isStacked && styles.zoneButtons}
      />
    </View>
  );
}

function getClassLabel(studentCount: number): string {
  if (studentCount === 0) {
    return 'No one to rate';
  }
  return studentCount === 1 ? 'Rate 1 observed' : `Rate all ${studentCount} observed`;
}

function getSelectionLabel(studentCount: number): string {
  return studentCount === 0 ? 'Tap tiles to select' : `Rate ${studentCount} selected`;
}

function describeRenewal({ renewedCount, unratedCount }: RenewalResult): string {
  const text = `Renewed ${formatCount(renewedCount, 'rating')}`;
  return unratedCount === 0 ? text : `${text}. Couldn't renew ${unratedCount}: rate them now.`;
}

const styles = StyleSheet.create({
  bar: { alignItems: 'center', flexDirection: 'row', gap: SPACING.sm },
  stack: { gap: SPACING.sm },
  label: { width: 88 },
  narrowLabel: { width: 76 },
  zoneButtons: { flex: 1 },
});
