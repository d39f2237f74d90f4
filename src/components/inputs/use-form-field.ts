import { useContext, useImperativeHandle, useRef, type RefObject } from 'react';
import {
  useController,
  type FieldPath,
  type FieldValues,
  type UseControllerProps,
  type UseControllerReturn,
  type UseFormReturn,
} from 'react-hook-form';
import type { TextInput, View } from 'react-native';
import { ScrollToViewContext } from '../layout/scroll-context';

export interface FormFieldProps<
  Values extends FieldValues,
  Name extends FieldPath<Values>,
> {
  form: UseFormReturn<Values>;
  name: Name;
  label: string;
  /** react-hook-form rules whose messages are already translated. */
  rules?: UseControllerProps<Values, Name>['rules'];
  hint?: string;
}

interface FormField<
  Values extends FieldValues,
  Name extends FieldPath<Values>,
> {
  field: UseControllerReturn<Values, Name>['field'];
  error?: string;
  frameRef: RefObject<View | null>;
  inputRef: RefObject<TextInput | null>;
}

/** Registers a field so that focusing it through the form also scrolls it into view. */
export function useFormField<
  Values extends FieldValues,
  Name extends FieldPath<Values>,
>({
  form,
  name,
  rules,
}: Pick<FormFieldProps<Values, Name>, 'form' | 'name' | 'rules'>): FormField<
  Values,
  Name
> {
  const { field, fieldState } = useController({
    control: form.control,
    name,
    rules,
  });
  const scrollToView = useContext(ScrollToViewContext);
  const frameRef = useRef<View>(null);
  const inputRef = useRef<TextInput>(null);

  useImperativeHandle(field.ref, () => ({
    focus: () => {
      inputRef.current?.focus();
      if (frameRef.current) {
        scrollToView?.(frameRef.current);
      }
    },
  }));

  return { field, error: fieldState.error?.message, frameRef, inputRef };
}
