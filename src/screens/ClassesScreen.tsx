import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import type { JSX } from 'react';
import { ScreenLayout } from '../components/app/ScreenLayout';
import { ArchivedClassesButton } from '../components/classes/Classes/ArchivedClassesButton';
import { ClassGrid } from '../components/classes/Classes/ClassGrid';
import { useNewClassPrompt } from '../components/classes/Classes/useNewClassPrompt';
import { Welcome } from '../components/classes/Classes/Welcome';
import { BackupNotice } from '../components/settings/Backup/BackupNotice';
import { RestoreButton } from '../components/settings/Backup/RestoreButton';
import { Button } from '../components/ui/Button';
import { useFormatters } from '../hooks/useFormatters';
import { useActiveClasses } from '../hooks/useRoster';
import { useRosterStore } from '../hooks/useStores';
import { useToday } from '../hooks/useToday';

export function ClassesScreen(): JSX.Element {
  const navigation = useNavigation();
  const { formatLongDate } = useFormatters();
  const today = useToday();
  const activeClasses = useActiveClasses();
  const isFirstLaunch = useRosterStore(state => state.classes.length === 0);
  const promptNewClass = useNewClassPrompt(classId =>
    navigation.navigate('ClassDetail', { classId }),
  );

  return (
    <ScreenLayout
      title="Classes"
      subtitle={`Rallybeat · ${formatLongDate(today)}`}
      actions={isFirstLaunch ? [] : [{ label: 'New class', icon: Plus, onPress: promptNewClass }]}
      isScrollable
    >
      <BackupNotice />
      {isFirstLaunch && (
        <Welcome>
          <Button label="Create your first class" icon={Plus} onPress={promptNewClass} />
          <RestoreButton />
        </Welcome>
      )}
      {!isFirstLaunch && <ClassGrid classes={activeClasses} />}
      <ArchivedClassesButton />
    </ScreenLayout>
  );
}
