import type { JSX } from 'react';
import { PREVIEW_LOCALES, type PreviewCountryCode } from './previewLocales';
import { usePreviewStore } from './previewStore';

export function RegionSelect(): JSX.Element {
  const countryCode = usePreviewStore(state => state.countryCode);

  function selectRegion(selectedCode: PreviewCountryCode): void {
    usePreviewStore.setState({ countryCode: selectedCode });
    // The app reads the region at launch.
    location.reload();
  }

  return (
    <select
      aria-label="Region"
      value={countryCode}
      onChange={event => selectRegion(event.target.value as PreviewCountryCode)}
    >
      {Object.keys(PREVIEW_LOCALES).map(code => (
        <option key={code} value={code}>
          Region: {code}
        </option>
      ))}
    </select>
  );
}
