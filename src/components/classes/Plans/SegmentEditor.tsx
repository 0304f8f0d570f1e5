import ListOrdered from 'lucide-react-native/icons/list-ordered';
import Plus from 'lucide-react-native/icons/plus';
import Repeat from 'lucide-react-native/icons/repeat';
import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import { MAX_SEGMENT_COUNT, type Segment } from '../../../domain/plans/plan';
import type { ZoneValues } from '../../../domain/zones';
import { useBreakpoints } from '../../../hooks/useBreakpoints';
import { useDialog } from '../../../hooks/useDialog';
import { SPACING } from '../../../theme';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { IntervalsDialog } from './IntervalsDialog';
import { SegmentDialog } from './SegmentDialog';
import { SegmentList } from './SegmentList';

interface SegmentEditorProps {
  segments: Segment[];
  zoneNames: ZoneValues<string>;
  onChange(segments: Segment[]): void;
}

export function SegmentEditor({ segments, zoneNames, onChange }: SegmentEditorProps): JSX.Element {
  const { openDialog } = useDialog();
  const { isNarrow } = useBreakpoints();
  const isFull = segments.length >= MAX_SEGMENT_COUNT;
  const dialogProps = {
    zoneNames,
    onSubmit: (segment: Segment) => onChange([...segments, segment]),
  };
  const buttonProps = {
    isCompact: isNarrow,
    isDisabled: isFull,
    style: isNarrow && styles.narrowButton,
  };

  return (
    <>
      {segments.length > 0 ? (
        <View>
          <SegmentList segments={segments} zoneNames={zoneNames} onChange={onChange} />
        </View>
      ) : (
        <EmptyState
          icon={ListOrdered}
          title="No segments yet"
          message="Add timed parts, such as Warm-up and Small games. Each counts down, and the next starts by itself. New plan has three starter plans."
        />
      )}
      <View style={[styles.buttons, segments.length === 0 && styles.centredButtons]}>
        <Button
          {...buttonProps}
          label="Add segment"
          variant={segments.length > 0 ? 'secondary' : 'accent'}
          icon={Plus}
          onPress={() => openDialog(<SegmentDialog {...dialogProps} />)}
        />
        <Button
          {...buttonProps}
          label="Add intervals"
          variant="secondary"
          icon={Repeat}
          onPress={() => openDialog(<IntervalsDialog {...dialogProps} />)}
        />
      </View>
      {isFull && (
        <AppText variant="caption" color="textSecondary">
          A plan can have up to {MAX_SEGMENT_COUNT} segments.
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  centredButtons: { justifyContent: 'center' },
  narrowButton: { flexGrow: 1 },
});
