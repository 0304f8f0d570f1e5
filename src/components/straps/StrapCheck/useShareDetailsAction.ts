import Share from 'lucide-react-native/icons/share';
import { Platform } from 'react-native';
import { isCheckFinished, type StrapCheck } from '../../../domain/straps/strapCheck/strapCheck';
import { useAction } from '../../../hooks/mutations/useAction';
import { createBaseName } from '../../../reports/fileName';
import { formatStrapCheckCsv } from '../../../reports/strapCheckCsv';
import { readErrorLog } from '../../../store/actions/diagnostics';
import { useFileExports, type CsvExport } from '../../history/ExportActions/useFileExports';
import type { ButtonProps } from '../../ui/Button';

/** Undefined until `check` is finished. */
export function useShareDetailsAction(check: StrapCheck | null): ButtonProps | undefined {
  const readErrors = useAction(readErrorLog);

  function createExport(finishedCheck: StrapCheck): CsvExport {
    return {
      label: 'Share details',
      async buildCsv(decimalSeparator) {
        const device = { system: `${Platform.OS} ${Platform.Version}`, errors: await readErrors() };
        return {
          baseName: createBaseName('Strap check', finishedCheck.startedAt),
          csv: formatStrapCheckCsv(finishedCheck, device, decimalSeparator),
        };
      },
    };
  }

  const [action] = useFileExports(check && isCheckFinished(check) ? [createExport(check)] : []);
  return action && { ...action, icon: Share };
}
