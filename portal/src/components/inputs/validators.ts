import { maxLength, required, type Validator } from 'react-admin';

export function requireText(maxCharacterCount: number): Validator[] {
  return [required(), maxLength(maxCharacterCount)];
}
