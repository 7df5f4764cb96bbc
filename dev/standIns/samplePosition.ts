/** The middle of the sample countryside. */
export const SAMPLE_YARD = { lat: 47.55, lng: 1.85 };
