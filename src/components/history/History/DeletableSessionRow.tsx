import Trash from 'lucide-react-native/icons/trash';
import { memo, type JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SessionTotals } from '../../../domain/results/sessionTotals';
import { useClassName } from '../../../hooks/useClassName';
import { useDialog } from '../../../hooks/useDialog';
import { useFormatters } from '../../../hooks/useFormatters';
import { SPACING } from '../../../theme';
import { IconButton } from '../../ui/IconButton';
import { DeleteSessionDialog } from '../DeleteSessionDialog';
import { SessionRow } from '../SessionRow';

interface DeletableSessionRowProps {
  session: SessionTotals;
}

export const DeletableSessionRow = memo(function DeletableSessionRowView({
  session,
}: DeletableSessionRowProps): JSX.Element | null {
  const { classId, startedAt } = session;
  const { openDialog } = useDialog();
  const { formatDate, formatTime } = useFormatters();
  const className = useClassName(classId);

  // A deleted class's sessions stay cached until the list has been read again.
  if (className === undefined) {
    return null;
  }
  return (
    <View style={styles.row}>
      <View style={styles.session}>
        <SessionRow session={session} className={className} />
      </View>
      <IconButton
        icon={Trash}
        color="textSecondary"
        accessibilityLabel={`Delete ${className}, ${formatDate(startedAt)}, ${formatTime(startedAt)}`}
        onPress={() =>
          openDialog(<DeleteSessionDialog sessionRef={session} className={className} />)
        }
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
  session: { flex: 1 },
});
