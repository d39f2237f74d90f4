import {
  useCallback,
  useContext,
  useEffect,
  useImperativeHandle,
  useRef,
  type RefObject,
} from 'react';
import {
  useController,
  type FieldPath,
  type FieldValues,
  type UseControllerProps,
  type UseControllerReturn,
  type UseFormReturn,
} from 'react-hook-form';
import { Keyboard, type TextInput, type View } from 'react-native';
import { ScrollToViewContext } from '../layout/scroll-context';
import type { FilledInputProps } from './FilledInput';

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

export interface TypedFieldProps<
  Values extends FieldValues,
  Name extends FieldPath<Values>,
> extends FormFieldProps<Values, Name> {
  /** The field that the keyboard's Next key focuses. */
  nextField?: FieldPath<Values>;
}

interface FormField<
  Values extends FieldValues,
  Name extends FieldPath<Values>,
> {
  field: UseControllerReturn<Values, Name>['field'];
  error?: string;
  frameRef: RefObject<View | null>;
  /** Connects a FilledInput, for fields that are typed. */
  inputProps: FilledInputProps;
}

/** Registers a field that scrolls into view when the form focuses it or the keyboard opens. */
export function useFormField<
  Values extends FieldValues,
  Name extends FieldPath<Values>,
>({
  form,
  name,
  rules,
  nextField,
}: Omit<TypedFieldProps<Values, Name>, 'label' | 'hint'>): FormField<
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

  const scrollToField = useCallback(() => {
    if (frameRef.current) {
      scrollToView?.(frameRef.current);
    }
  }, [scrollToView]);

  useImperativeHandle(field.ref, () => ({
    focus: () => {
      inputRef.current?.focus();
      scrollToField();
    },
  }));

  // iOS leaves a multiline input behind the keyboard and the docked footer.
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      if (inputRef.current?.isFocused()) {
        scrollToField();
      }
    });
    return () => subscription.remove();
  }, [scrollToField]);

  const error = fieldState.error?.message;
  const inputProps: FilledInputProps = {
    ref: inputRef,
    invalid: Boolean(error),
    accessibilityHint: error,
    onBlur: field.onBlur,
    ...(nextField && {
      returnKeyType: 'next',
      submitBehavior: 'submit',
      onSubmitEditing: () => form.setFocus(nextField),
    }),
  };

  return { field, error, frameRef, inputProps };
}
