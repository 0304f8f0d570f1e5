import { useMemo, useState, type JSX } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { findStudents } from '../../../domain/roster/findStudents';
import { listClassIds } from '../../../domain/roster/roster';
import { useRosterStore, useSettingsStore } from '../../../hooks/useStores';
import { SPACING } from '../../../theme';
import { AppText } from '../../ui/AppText';
import { Divider } from '../../ui/Divider';
import { TextField } from '../../ui/TextField';
import { StudentLink } from './StudentLink';

interface StudentListProps {
  classId?: string;
}

export function StudentList({ classId }: StudentListProps): JSX.Element {
  const allStudents = useRosterStore(state => state.students);
  const nameOrder = useSettingsStore(state => state.settings.nameOrder);
  const [searchText, setSearchText] = useState('');
  const students = useMemo(() => {
    const candidates = allStudents.filter(
      student => classId === undefined || listClassIds(student).includes(classId),
    );
    return findStudents(candidates, searchText, nameOrder);
  }, [allStudents, classId, searchText, nameOrder]);

  return (
    <>
      <TextField
        label="Find a student"
        placeholder="Find a student"
        hidesLabel
        clearButtonMode="always"
        returnKeyType="search"
        value={searchText}
        onChangeText={setSearchText}
        containerStyle={styles.search}
      />
      <FlatList
        data={students}
        initialNumToRender={8}
        windowSize={5}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        renderItem={({ item }) => <StudentLink student={item} />}
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={
          <AppText color="textSecondary" align="center" style={styles.message}>
            No students found
          </AppText>
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { margin: SPACING.md, marginBottom: SPACING.sm },
  message: { padding: SPACING.md },
});
