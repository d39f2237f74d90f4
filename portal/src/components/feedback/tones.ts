import { tones, type Tone } from '../../../../src/themes/colors';

export type { Tone };

/** Returns the `sx` colours of text on the tint of `tone`. */
export function getToneColors(tone: Tone): { color: string; bgcolor: string } {
  const { foreground, tint } = tones[tone];
  return { color: `tokens.${foreground}`, bgcolor: `tokens.${tint}` };
}
