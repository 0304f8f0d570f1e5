import Trash from 'lucide-react-native/icons/trash';
import { Fragment, type JSX } from 'react';
import type { Segment } from '../../../domain/plans/plan';
import { moveSegment } from '../../../domain/plans/planForm';
import type { ZoneValues } from '../../../domain/zones';
import { useDialog } from '../../../hooks/useDialog';
import { ConfirmDialog } from '../../ui/ConfirmDialog';
import { Divider } from '../../ui/Divider';
import { IntervalsDialog } from './IntervalsDialog';
import { SegmentDialog } from './SegmentDialog';
import { SegmentRow } from './SegmentRow';

interface SegmentListProps {
  segments: Segment[];
  zoneNames: ZoneValues<string>;
  onChange(segments: Segment[]): void;
}

export function SegmentList({ segments, zoneNames, onChange }: SegmentListProps): JSX.Element {
  const { openDialog } = useDialog();

  function updateSegment(updated: Segment): void {
    onChange(segments.map(segment => (segment.id === updated.id ? updated : segment)));
  }

  function handleEdit(segment: Segment): void {
    openDialog(
      'intervals' in segment ? (
        <IntervalsDialog segment={segment} zoneNames={zoneNames} onSubmit={updateSegment} />
      ) : (
        <SegmentDialog segment={segment} zoneNames={zoneNames} onSubmit={updateSegment} />
      ),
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
          <SegmentRow
            segment={segment}
            zoneNames={zoneNames}
            index={index}
            isLast={index === segments.length - 1}
            onEdit={() => handleEdit(segment)}
            onMove={targetIndex => onChange(moveSegment(segments, segment, targetIndex))}
            onDelete={() => handleDelete(segment)}
          />
          <Divider />
        </Fragment>
      ))}
    </>
  );
}
