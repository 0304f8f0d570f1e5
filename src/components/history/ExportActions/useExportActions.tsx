import Crown from 'lucide-react-native/icons/crown';
import FileText from 'lucide-react-native/icons/file-text';
import Sheet from 'lucide-react-native/icons/sheet';
import { useAsyncAction } from '../../../hooks/mutations/useAsyncAction';
import { useServices } from '../../../hooks/useAppStore';
import { useDialog } from '../../../hooks/useDialog';
import { useEntitlementStore } from '../../../hooks/useStores';
import { getPageSize } from '../../../reports/htmlPage';
import type { CsvFile, PdfFile } from '../../../services/reportExport/ReportExporter';
import { PaywallDialog } from '../../settings/PaywallDialog';
import type { ButtonProps } from '../../ui/Button';

type HtmlFile = Omit<PdfFile, 'pageSize'>;

interface FileBuilders {
  buildCsv(): CsvFile;
  buildPdf(): HtmlFile;
}

const FAILURE_MESSAGE = 'Export failed';

/** The title bar actions "Export CSV" and "Export PDF". The PDF needs Pro. */
export function useExportActions({ buildCsv, buildPdf }: FileBuilders): ButtonProps[] {
  const { locale, reportExporter } = useServices();
  const { openDialog } = useDialog();
  const isPro = useEntitlementStore(state => state.isPro);
  const csvExport = useAsyncAction(async () => {
    await reportExporter.shareCsv(buildCsv());
  }, FAILURE_MESSAGE);
  const pdfExport = useAsyncAction(async () => {
    const pageSize = getPageSize(locale.countryCode);
    await reportExporter.sharePdf({ ...buildPdf(), pageSize });
  }, FAILURE_MESSAGE);

  function handleExportPdf(): void {
    if (isPro) {
      pdfExport.runAction();
    } else {
      openDialog(<PaywallDialog reason="pdf" onUnlock={pdfExport.runAction} />);
    }
  }

  // Each export disables the other, because only one share sheet can be open.
  return [
    {
      label: 'Export CSV',
      variant: 'secondary',
      icon: Sheet,
      isBusy: csvExport.isPending,
      isDisabled: pdfExport.isPending,
      onPress: csvExport.runAction,
    },
    {
      label: 'Export PDF',
      variant: 'secondary',
      icon: isPro ? FileText : Crown,
      isBusy: pdfExport.isPending,
      isDisabled: csvExport.isPending,
      onPress: handleExportPdf,
    },
  ];
}
