import type { JSX } from 'react';
import { useDialog } from '../../../hooks/useDialog';
import { Dialog } from '../../ui/Dialog';
import { LEGAL_PAGES, type LegalPageName } from './legalPages';
import { LegalText } from './LegalText';

interface LegalDialogProps {
  page: LegalPageName;
}

export function LegalDialog({ page }: LegalDialogProps): JSX.Element {
  const { closeDialog } = useDialog();
  const { title, icon, sections } = LEGAL_PAGES[page];
  return (
    <Dialog icon={icon} title={title} isWide actions={[{ label: 'Back', onPress: closeDialog }]}>
      <LegalText sections={sections} />
    </Dialog>
  );
}
