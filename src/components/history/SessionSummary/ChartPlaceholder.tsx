import type { UseQueryResult } from '@tanstack/react-query';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { JSX } from 'react';
import type { ChartData } from '../../../hooks/queries/useChartData';
import { Banner } from '../../ui/Banner';
import { Skeleton } from '../../ui/Skeleton';

interface ChartPlaceholderProps {
  /** A query without data: it is loading, or has failed. */
  query: UseQueryResult<ChartData>;
  height: number;
}

export function ChartPlaceholder({ query, height }: ChartPlaceholderProps): JSX.Element {
  return query.isError ? (
    <Banner
      icon={TriangleAlert}
      title="Couldn't load the chart"
      message="The minutes and totals are not affected."
      action={{ label: 'Try again', onPress: query.refetch }}
    />
  ) : (
    <Skeleton rowCount={1} rowHeight={height} />
  );
}
