import type { Feature } from './feature';

/** Menu entries, dashboard tiles and member tabs appear in this order. */
export const features: Feature[] = [];
