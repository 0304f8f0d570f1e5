import { escape as escapeHtml } from 'html-escaper';
import type { SessionReport } from '../domain/results/sessionReport';
import {
  getWidthShare,
  getZoneShare,
  type SegmentResult,
  type SessionTimeline,
} from '../domain/results/sessionTimeline';
import { getMvpaShare } from '../domain/results/sessionTotals';
import { getZoneValue, mapZones, ZONES } from '../domain/zones';
import { formatPercent } from '../utils/format';
import type { Formatters } from '../utils/formatters';
import { renderSection } from './htmlPage';
import { layOutCaptions, type SegmentCaption } from './segmentCaptions';
import { describeOnTargetShare, describeTimeline, listSegmentDetails } from './timelineText';

const MIN_CAPTION_WIDTH_SHARE = 0.1;
/** With more, the captions would take the height that the students' table needs. */
const MAX_CAPTION_ROW_COUNT = 2;
const MAX_CAPTION_COUNT = 8;

export function renderTimelineSection(
  { session }: SessionReport,
  timeline: SessionTimeline,
  formatters: Formatters,
): string {
  const onTargetText = describeOnTargetShare(timeline);
  const onTargetHtml = onTargetText === undefined ? '' : `<strong>${onTargetText}</strong> · `;
  const description = escapeHtml(describeTimeline(session, timeline, formatters));
  return renderSection(
    'How the lesson went',
    renderZoneMix(timeline) + renderSegments(timeline),
    `<p>${onTargetHtml}<span class="secondary">${description}</span></p>`,
  );
}

function renderZoneMix(timeline: SessionTimeline): string {
  const bins = timeline.bins.map(bin => {
    const shares = mapZones(zone => getZoneShare(bin, zone));
    const parts = ZONES.map(
      zone =>
        `<i class="zone-${zone}" style="flex-grow: ${getZoneValue(shares, zone).toFixed(4)}"></i>`,
    );
    return `<div style="width: ${formatCssPercent(getWidthShare(bin, timeline))}">${parts.join('')}</div>`;
  });
  return `<div class="zone-mix">${bins.join('')}</div>`;
}

function renderSegments(timeline: SessionTimeline): string {
  const { segments } = timeline;
  const rows = layOutCaptions(timeline, 1, MIN_CAPTION_WIDTH_SHARE);
  if (rows.length <= MAX_CAPTION_ROW_COUNT && segments.length <= MAX_CAPTION_COUNT) {
    return renderCaptions(rows, renderSegmentResult);
  }
  const numbersHtml = renderCaptions(
    layOutCaptions(timeline, 1, 0),
    segment => `${segment.segmentNumber}`,
  );
  const items = segments.map(
    segment => `<li>${segment.segmentNumber}. ${renderSegmentResult(segment)}</li>`,
  );
  return `${numbersHtml}<ul class="segments">${items.join(' ')}</ul>`;
}

function renderCaptions(
  rows: SegmentCaption[][],
  renderContent: (segment: SegmentResult) => string,
): string {
  function renderCaption({
    segment,
    marginLeft,
    width,
    lineOffset,
    lineWidth,
  }: SegmentCaption): string {
    const line =
      width > 0 ? `<hr style="${formatExtent(lineOffset / width, lineWidth / width)}">` : '';
    return `<div style="${formatExtent(marginLeft, width)}">${line}<p>${renderContent(segment)}</p></div>`;
  }
  return rows.map(row => `<div class="captions">${row.map(renderCaption).join('')}</div>`).join('');
}

function renderSegmentResult(segment: SegmentResult): string {
  const share = `<strong>${formatPercent(getMvpaShare(segment.totals))}</strong>`;
  const details = listSegmentDetails(segment).map(text => `<span class="secondary">${text}</span>`);
  return `${escapeHtml(segment.name)}: ${share} ${details.join(' ')}`;
}

function formatExtent(marginShare: number, widthShare: number): string {
  return `margin-left: ${formatCssPercent(marginShare)}; width: ${formatCssPercent(widthShare)}`;
}

function formatCssPercent(share: number): string {
  return `${(share * 100).toFixed(2)}%`;
}
