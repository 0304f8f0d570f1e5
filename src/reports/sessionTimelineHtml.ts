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
import { canFitCaptions, layOutCaptions, LEADER_HEIGHT } from './segmentCaptions';
import { describeOnTargetShare, describeTimeline, listSegmentDetails } from './timelineText';

/** In CSS pixels, on the narrowest page. */
const CHART_WIDTH = 680;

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
  const isListed = !canFitCaptions(timeline, CHART_WIDTH);
  const captions = layOutCaptions(timeline, CHART_WIDTH);
  const cells = captions.map(({ segment, width }) => {
    const content = isListed ? segment.segmentNumber : renderSegmentResult(segment, timeline);
    return `<p style="width: ${formatCssPercent(width / CHART_WIDTH)}">${content}</p>`;
  });
  const items = timeline.segments.map(
    segment => `<li>${segment.segmentNumber}. ${renderSegmentResult(segment, timeline)}</li>`,
  );
  return `<svg class="leaders" height="${LEADER_HEIGHT}" viewBox="0 0 ${CHART_WIDTH} ${LEADER_HEIGHT}" preserveAspectRatio="none">
      <path d="${captions.map(caption => caption.leaderPath).join('')}" />
    </svg>
    <div class="captions">${cells.join('')}</div>
    ${isListed ? `<ul class="segments">${items.join(' ')}</ul>` : ''}`;
}

function renderSegmentResult(segment: SegmentResult, timeline: SessionTimeline): string {
  const share = `<strong>${formatPercent(getMvpaShare(segment.totals))}</strong>`;
  const details = listSegmentDetails(segment, timeline).map(
    text => `<span class="secondary">${text}</span>`,
  );
  return `${escapeHtml(segment.name)}: ${share} ${details.join(' ')}`;
}

function formatCssPercent(share: number): string {
  return `${(share * 100).toFixed(2)}%`;
}
