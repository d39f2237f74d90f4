import { parseUnionTime } from '../../utils';
import type { Kinship } from '../api';

export const KINSHIPS: Kinship[] = [
  'spouse',
  'child',
  'stepchild',
  'parent',
  'other',
];

export const CPF_REQUIRED_AGE = 12;

/** Counts whole years. Both dates are `YYYY-MM-DD`. */
export function getAge(birthDate: string, today: string): number {
  return parseUnionTime(today).diff(parseUnionTime(birthDate), 'year');
}

export function isCpfRequired(birthDate: string, today: string): boolean {
  return getAge(birthDate, today) >= CPF_REQUIRED_AGE;
}
