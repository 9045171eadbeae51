export interface Score {
  name: string;
  /** What was measured, such as "16 of 16 dates match". */
  result: string;
  /** Null for a figure that is only reported. */
  passed: boolean | null;
  /** The rows that differ, or anything else worth a line. */
  details?: string[];
}

/** Each file in `parts/` exports one as `evaluate`. It returns nothing when its data is absent. */
export type Evaluate = (samplesFolder: string) => Promise<Score[]>;
