import Trash from 'lucide-react-native/icons/trash';
import { Fragment, type JSX } from 'react';
import type { Segment } from '../../../domain/plans/plan';
import { moveSegment, type SegmentDraft } from '../../../domain/plans/planForm';
import { useDialog } from '../../../hooks/useDialog';
import { ConfirmDialog } from '../../ui/ConfirmDialog';
import { Divider } from '../../ui/Divider';
import { SegmentDialog } from './SegmentDialog';
import { SegmentRow } from './SegmentRow';

interface SegmentListProps {
  segments: Segment[];
  onChange(segments: Segment[]): void;
}

export function SegmentList({ segments, onChange }: SegmentListProps): JSX.Element {
  const { openDialog } = useDialog();

  function updateSegment(id: string, draft: SegmentDraft): void {
    onChange(segments.map(segment => (segment.id === id ? { id, ...draft } : segment)));
  }

  function handleEdit(segment: Segment): void {
    openDialog(
      <SegmentDialog segment={segment} onSubmit={draft => updateSegment(segment.id, draft)} />,
    );
  }

  function handleDelete(segment: Segment): void {
    openDialog(
      <ConfirmDialog
        icon={Trash}
        title={`Delete ${segment.name}?`}
        message="Past lessons keep it."
        confirmLabel="Delete segment"
        isDestructive
        onConfirm={() => onChange(segments.filter(({ id }) => id !== segment.id))}
      />,
    );
  }

  return (
    <>
      {segments.map((segment, index) => (
        <Fragment key={segment.id}>
          {index > 0 && <Divider />}
          <SegmentRow
            segment={segment}
            index={index}
            isLast={index === segments.length - 1}
            onEdit={() => handleEdit(segment)}
            onMove={targetIndex => onChange(moveSegment(segments, segment, targetIndex))}
            onDelete={() => handleDelete(segment)}
          />
        </Fragment>
      ))}
    </>
  );
}
