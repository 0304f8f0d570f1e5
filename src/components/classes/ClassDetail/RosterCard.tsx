import { useNavigation } from '@react-navigation/native';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import type { JSX } from 'react';
import { FlatList, ScrollView, StyleSheet, View } from 'react-native';
import { findDuplicateInitials } from '../../../domain/roster/initials';
import type { Student } from '../../../domain/roster/student';
import { useBreakpoints } from '../../../hooks/useBreakpoints';
import { useDialog } from '../../../hooks/useDialog';
import { SPACING } from '../../../theme';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Divider } from '../../ui/Divider';
import { EmptyState } from '../../ui/EmptyState';
import { NameOrderButton } from '../NameOrderButton';
import { AddStudentDialog } from '../StudentForm/AddStudentDialog';
import { StudentRow } from './StudentRow';

interface RosterCardProps {
  classId: string;
  roster: Student[];
}

/** Fills a tablet in portrait on the first render. */
const INITIAL_ROW_COUNT = 16;

export function RosterCard({ classId, roster }: RosterCardProps): JSX.Element {
  const navigation = useNavigation();
  const { openDialog } = useDialog();
  const { isNarrow } = useBreakpoints();
  const duplicateInitials = findDuplicateInitials(roster);
  const isEmpty = roster.length === 0;

  const actions = (
    <View style={[styles.actions, isNarrow && styles.fullWidth]}>
      <Button
        label="Paste list"
        icon={ClipboardPaste}
        variant={isEmpty ? 'primary' : 'secondary'}
        isCompact={isNarrow}
        onPress={() => navigation.navigate('PasteRoster', { classId })}
        style={isNarrow && styles.grow}
      />
      <Button
        label="Add student"
        icon={UserPlus}
        variant="secondary"
        isCompact={isNarrow}
        onPress={() => openDialog(<AddStudentDialog classId={classId} />)}
        style={isNarrow && styles.grow}
      />
    </View>
  );

  if (isEmpty) {
    return (
      <Card style={styles.card}>
        <ScrollView contentContainerStyle={styles.grow}>
          <EmptyState
            icon={Users}
            title="No students yet"
            message="Paste the names from your register or a spreadsheet, or add them one at a time."
          >
            {actions}
          </EmptyState>
        </ScrollView>
      </Card>
    );
  }
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        {!isNarrow && (
          <View style={styles.title}>
            <AppText variant="subheading" role="heading">
              Roster
            </AppText>
            <NameOrderButton />
          </View>
        )}
        {actions}
      </View>
      <FlatList
        data={roster}
        initialNumToRender={INITIAL_ROW_COUNT}
        ListHeaderComponent={isNarrow ? NameOrderButton : undefined}
        ItemSeparatorComponent={Divider}
        contentContainerStyle={styles.rows}
        renderItem={({ item: student }) => (
          <StudentRow
            student={student}
            hasDuplicateInitials={duplicateInitials.has(student.initials)}
          />
        )}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, padding: 0 },
  header: {
    alignItems: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.sm,
    justifyContent: 'space-between',
    padding: SPACING.md,
    paddingBottom: SPACING.sm,
  },
  title: { alignItems: 'center', flexDirection: 'row', gap: SPACING.sm },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  fullWidth: { width: '100%' },
  grow: { flexGrow: 1 },
  rows: { paddingBottom: SPACING.sm, paddingHorizontal: SPACING.md },
});
