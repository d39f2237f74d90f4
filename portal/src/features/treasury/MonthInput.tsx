import type { ReactElement } from 'react';
import { SelectInput, type SelectInputProps } from 'react-admin';
import { formatMonth, getUnionToday, toUnionTime } from '../../utils/dates';

const FUTURE_MONTH_COUNT = 3;
const MONTH_COUNT = 124;

export function getCurrentMonth(): string {
  return toUnionTime(getUnionToday()).format('YYYY-MM');
}

/** A select, because Firefox and Safari have no month picker. */
export function MonthInput(
  props: Pick<SelectInputProps, 'validate' | 'emptyText'>,
): ReactElement {
  const choices = Array.from({ length: MONTH_COUNT }, (_, index) => {
    const id = toUnionTime(getCurrentMonth())
      .add(FUTURE_MONTH_COUNT - index, 'month')
      .format('YYYY-MM');
    return { id, name: formatMonth(id) };
  });
  return (
    <SelectInput
      source="referenceMonth"
      label="Competência"
      choices={choices}
      {...props}
    />
  );
}
