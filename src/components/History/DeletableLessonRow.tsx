import Trash from 'lucide-react-native/icons/trash';
import { memo, type JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SessionTotals } from '../../domain/reports/sessionTotals';
import { useClassName } from '../../hooks/useClassName';
import { useDialog } from '../../hooks/useDialog';
import { useFormatters } from '../../hooks/useFormatters';
import { SPACING } from '../../theme';
import { DeleteLessonDialog } from '../DeleteLessonDialog';
import { IconButton } from '../IconButton';
import { LessonRow } from '../LessonRow';

interface DeletableLessonRowProps {
  lesson: SessionTotals;
}

export const DeletableLessonRow = memo(function DeletableLessonRowView({
  lesson,
}: DeletableLessonRowProps): JSX.Element | null {
  const { classId, startedAt } = lesson;
  const { openDialog } = useDialog();
  const { formatDate, formatTime } = useFormatters();
  const className = useClassName(classId);

  // A deleted class's lessons stay cached until the list has been read again.
  if (className === undefined) {
    return null;
  }
  return (
    <View style={styles.row}>
      <View style={styles.lesson}>
        <LessonRow lesson={lesson} className={className} />
      </View>
      <IconButton
        icon={Trash}
        color="textSecondary"
        accessibilityLabel={`Delete ${className}, ${formatDate(startedAt)}, ${formatTime(startedAt)}`}
        onPress={() => openDialog(<DeleteLessonDialog sessionRef={lesson} className={className} />)}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: SPACING.xs,
    paddingLeft: SPACING.md,
    paddingRight: SPACING.xs,
  },
  lesson: { flex: 1 },
});
