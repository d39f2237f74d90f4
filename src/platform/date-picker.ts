/**
 * Mount the picker below its field while it is open. Android shows a dialog
 * and calls `onClose` when it ends. iOS shows inline wheels, calls `onChange`
 * on each movement and stays until it is unmounted. Dates are YYYY-MM-DD.
 */
export interface DatePickerProps {
  value: string;
  minimumDate?: string;
  maximumDate?: string;
  accessibilityLabel: string;
  languageTag: string;
  colorScheme: 'light' | 'dark';
  onChange(date: string): void;
  onClose(): void;
}
