import type { ReactNode } from 'react';
import { get, useController, useFormState, type FieldError } from 'react-hook-form';
import type { StyleProp, ViewStyle } from 'react-native';

import type { RecipeFormValues } from '@domain/editor/editor-draft';
import { Field, FieldMessage } from '@presentation/components/form/field';
import {
  OutlinedInput,
  type OutlinedInputProps,
} from '@presentation/components/form/outlined-input';

import { FieldAnchor } from '../focus/field-anchor';
import { useFocusTracker } from '../focus/focus-tracker';
import type { SectionName, TextFieldName } from '../use-recipe-form';

export function FormError({ name }: { name: TextFieldName | SectionName }): ReactNode {
  const { errors } = useFormState<RecipeFormValues>({ name });
  const error: FieldError | undefined = get(errors, name);
  return <FieldMessage message={error?.message ?? error?.root?.message} />;
}

interface FormInputProps extends OutlinedInputProps {
  name: TextFieldName;
  /** Called for the Return key, which then keeps the keyboard open. */
  onNext?: () => void;
  /** The section whose errors also depend on this input. */
  sectionName?: SectionName;
}

export function FormInput({ name, onNext, sectionName, ...props }: FormInputProps): ReactNode {
  const { focusedInput } = useFocusTracker();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController<RecipeFormValues, TextFieldName>({ name, rules: { deps: sectionName ?? [] } });
  return (
    <OutlinedInput
      ref={ref}
      value={value}
      isInvalid={fieldState.invalid}
      onChangeText={onChange}
      onFocus={() => focusedInput.setState({ name })}
      onBlur={onBlur}
      {...(onNext && { enterKeyHint: 'next', submitBehavior: 'submit', onSubmitEditing: onNext })}
      {...props}
    />
  );
}

interface FormTextFieldProps extends FormInputProps {
  containerStyle?: StyleProp<ViewStyle>;
}

/** An input with its visible label, its error and `children` below it. */
export function FormTextField({
  containerStyle,
  children,
  ...props
}: FormTextFieldProps): ReactNode {
  return (
    <FieldAnchor name={props.name} style={containerStyle}>
      <Field label={props.label}>
        <FormInput {...props} />
        <FormError name={props.name} />
        {children}
      </Field>
    </FieldAnchor>
  );
}
