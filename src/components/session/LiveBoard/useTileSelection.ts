import { useCallback, useState } from 'react';

export interface TileSelection {
  /** Undefined unless the teacher is selecting. A tap on a tile then opens its dialog. */
  selectedIds: string[] | undefined;
  startSelection(): void;
  endSelection(): void;
  toggleStudent(studentId: string): void;
}

export function useTileSelection(): TileSelection {
  const [selectedIds, setSelectedIds] = useState<string[]>();
  // Stable, so that a toggle renders one memoized tile.
  const toggleStudent = useCallback(
    (studentId: string) =>
      setSelectedIds((ids = []) =>
        ids.includes(studentId) ? ids.filter(id => id !== studentId) : [...ids, studentId],
      ),
    [],
  );

  return {
    selectedIds,
    startSelection: () => setSelectedIds([]),
    endSelection: () => setSelectedIds(undefined),
    toggleStudent,
  };
}
