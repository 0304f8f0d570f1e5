import ClockPlus from 'lucide-react-native/icons/clock-plus';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import SkipBack from 'lucide-react-native/icons/skip-back';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { JSX } from 'react';
import { useSegmentControls } from '../../../hooks/useSegmentControls';
import type { ButtonProps } from '../../ui/Button';
import { MenuDialog } from '../../ui/MenuDialog';

export function TimerMenuDialog(): JSX.Element {
  const controls = useSegmentControls();
  const { segment, isPaused } = controls;
  const items: (ButtonProps | undefined)[] = [
    segment && {
      label: isPaused ? 'Resume timer' : 'Pause timer',
      icon: isPaused ? Play : Pause,
      variant: isPaused ? 'primary' : 'secondary',
      onPress: () => controls.setPaused(!isPaused),
    },
    segment && { label: '+1 minute', icon: ClockPlus, onPress: controls.addMinute },
    controls.previousSegment && {
      label: 'Previous segment',
      icon: SkipBack,
      onPress: controls.repeatPreviousSegment,
    },
    controls.skippedSegment && { label: 'Undo skip', icon: Undo2, onPress: controls.undoSkip },
  ];

  return (
    <MenuDialog
      title={controls.title}
      message="These change the countdown only. Measuring goes on."
      items={items.filter(item => item !== undefined)}
    />
  );
}
