export const SAMPLE_NAMES = ['newcomer', 'fan', 'lifetime'] as const;
export type SampleName = (typeof SAMPLE_NAMES)[number];
