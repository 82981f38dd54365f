export interface JoinedReads<Data> {
  data: Data | undefined;
  error: unknown;
  refetch: () => unknown;
}

/** Several reads as one for `Loaded`, which has data once they all do. */
export function joinReads<Parts extends unknown[], Data>(
  reads: [...{ [Index in keyof Parts]: JoinedReads<Parts[Index]> }],
  join: (...parts: Parts) => Data,
): JoinedReads<Data> {
  const parts = reads.map(({ data }) => data);
  return {
    data: parts.includes(undefined) ? undefined : join(...(parts as Parts)),
    error: reads.find(({ error }) => error)?.error,
    refetch: () => Promise.all(reads.map(read => read.refetch())),
  };
}
