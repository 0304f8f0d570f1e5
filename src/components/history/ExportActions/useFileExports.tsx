import Crown from 'lucide-react-native/icons/crown';
import FileText from 'lucide-react-native/icons/file-text';
import Sheet from 'lucide-react-native/icons/sheet';
import { useState } from 'react';
import { useAsyncAction } from '../../../hooks/mutations/useAsyncAction';
import { useServices } from '../../../hooks/useAppStore';
import { useDialog } from '../../../hooks/useDialog';
import { useEntitlementStore, useNoticeStore } from '../../../hooks/useStores';
import { getPageSize, type PageSize } from '../../../reports/htmlPage';
import type { CsvFile, PdfFile } from '../../../services/reportExport/ReportExporter';
import { PaywallDialog } from '../../settings/PaywallDialog';
import type { ButtonProps } from '../../ui/Button';

type HtmlFile = Omit<PdfFile, 'pageSize'>;

export interface CsvExport {
  /** The button's label. It is unique among a screen's exports. */
  label: string;
  /** Receives the region's separator, for `formatCsv`. */
  buildCsv(decimalSeparator: string): CsvFile | Promise<CsvFile>;
}

export interface PdfExport {
  label: string;
  buildPdf(pageSize: PageSize): HtmlFile | Promise<HtmlFile>;
}

export type FileExport = CsvExport | PdfExport;

/** One button per export, which builds its file and opens the share sheet. A PDF needs Pro. */
export function useFileExports(fileExports: FileExport[]): ButtonProps[] {
  const { locale, reportExporter } = useServices();
  const { openDialog } = useDialog();
  const isPro = useEntitlementStore(state => state.isPro);
  const showToast = useNoticeStore(state => state.showToast);
  const [lastLabel, setLastLabel] = useState<string>();

  async function shareFile(fileExport: FileExport): Promise<void> {
    if ('buildCsv' in fileExport) {
      await reportExporter.shareCsv(await fileExport.buildCsv(locale.decimalSeparator));
    } else {
      const pageSize = getPageSize(locale.countryCode);
      await reportExporter.sharePdf({ ...(await fileExport.buildPdf(pageSize)), pageSize });
    }
  }

  const { runAction, isPending } = useAsyncAction(async (fileExport: FileExport): Promise<void> => {
    setLastLabel(fileExport.label);
    try {
      await shareFile(fileExport);
    } catch (error) {
      showToast('Export failed', { label: 'Try again', onPress: () => runAction(fileExport) });
      throw error;
    }
  });

  return fileExports.map(fileExport => {
    const { label } = fileExport;
    const isLocked = 'buildPdf' in fileExport && !isPro;
    const fileIcon = 'buildPdf' in fileExport ? FileText : Sheet;
    const startExport = (): void => runAction(fileExport);
    return {
      label,
      variant: 'secondary',
      icon: isLocked ? Crown : fileIcon,
      isBusy: isPending && label === lastLabel,
      // Only one share sheet can be open.
      isDisabled: isPending && label !== lastLabel,
      onPress: isLocked
        ? () => openDialog(<PaywallDialog reason="pdf" onUnlock={startExport} />)
        : startExport,
    };
  });
}
