const DEFAULT_SAMPLE_DURATION_MS = 60_000;

export interface HealthSample {
  /** ISO 8601. Without an offset, it is a time in the test's time zone. */
  startTime: string;
  /** Defaults to one minute after `startTime`. */
  endTime?: string;
  steps?: number;
  meters?: number;
}

interface Span {
  startMs: number;
  endMs: number;
  value: number;
}

/**
 * Aggregates as both health stores do: a sample is spread evenly over its duration, and where
 * samples overlap, only the one with the highest priority (here, the lowest index) counts.
 */
export function aggregateSamples(
  samples: HealthSample[],
  field: 'steps' | 'meters',
  startTime: Date,
  endTime: Date,
): number {
  const spans = samples.flatMap((sample): Span[] => {
    const value = sample[field];
    const startMs = Date.parse(sample.startTime);
    const endMs = sample.endTime
      ? Date.parse(sample.endTime)
      : startMs + DEFAULT_SAMPLE_DURATION_MS;
    return value === undefined ? [] : [{ startMs, endMs, value }];
  });
  const innerBoundariesMs = spans
    .flatMap(({ startMs, endMs }) => [startMs, endMs])
    .filter((timeMs) => timeMs > startTime.getTime() && timeMs < endTime.getTime())
    .sort((first, second) => first - second);

  let total = 0;
  let sliceStartMs = startTime.getTime();
  for (const sliceEndMs of [...innerBoundariesMs, endTime.getTime()]) {
    const span = spans.find(({ startMs, endMs }) => startMs <= sliceStartMs && sliceEndMs <= endMs);
    if (span) total += (span.value * (sliceEndMs - sliceStartMs)) / (span.endMs - span.startMs);
    sliceStartMs = sliceEndMs;
  }
  return total;
}
