import type { MetricUnit } from '../domain/metrics';
import { formatCount, formatUsd } from './formatNumbers';

/** For tables, where money keeps its cents. */
export function formatExactMetric(value: number, unit: MetricUnit): string {
  return unit === 'usd' ? formatUsd(value) : formatCount(value);
}
