import { useMemo, type JSX } from 'react';
import { shortenNames } from '../../../domain/roster/shortNames';
import { useLiveClass } from '../../../hooks/useLiveSession';
import { useParticipantStudents } from '../../../hooks/useParticipant';
import { StudentTile } from './StudentTile';
import { getTileMetrics } from './tileMetrics';
import type { TileSelection } from './useTileSelection';

interface StudentTilesProps {
  selection: TileSelection;
  /** The size of one grid cell, which includes `TILE_GAP`. */
  width: number;
  height: number;
}

export function StudentTiles({ selection, width, height }: StudentTilesProps): JSX.Element[] {
  const { zoneNames } = useLiveClass();
  const students = useParticipantStudents();
  const metrics = useMemo(() => getTileMetrics(width, height), [width, height]);
  const shortNames = shortenNames(
    students.map(student => student.displayName),
    metrics.maxNameLength,
  );

  return students.map((student, index) => (
    <StudentTile
      key={student.id}
      student={student}
      shortName={shortNames[index] ?? student.displayName}
      zoneNames={zoneNames}
      metrics={metrics}
      isSelected={selection.selectedIds?.includes(student.id)}
      onToggle={selection.toggleStudent}
    />
  ));
}
