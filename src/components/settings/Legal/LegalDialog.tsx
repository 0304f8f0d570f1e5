import type { JSX } from 'react';
import { Dialog } from '../../ui/Dialog';
import { LEGAL_PAGES, type LegalPageName } from './legalPages';
import { LegalText } from './LegalText';

interface LegalDialogProps {
  page: LegalPageName;
  onBack(): void;
}

export function LegalDialog({ page, onBack }: LegalDialogProps): JSX.Element {
  const { title, icon, sections } = LEGAL_PAGES[page];
  return (
    <Dialog
      icon={icon}
      title={title}
      isWide
      onDismiss={onBack}
      actions={[{ label: 'Back', onPress: onBack }]}
    >
      <LegalText sections={sections} />
    </Dialog>
  );
}
