import type {ReactNode} from 'react';
import {
  type Control,
  type FieldPath,
  type FieldValues,
  useController,
} from 'react-hook-form';
import {InputFrame, type InputFrameProps} from './InputFrame';
import {Notice} from './Notice';
import {Column} from './Stack';
import {Text} from './Text';

type Props<Values extends FieldValues> = InputFrameProps & {
  control: Control<Values>;
  name: FieldPath<Values>;
  label: string;
};

/** A labeled text field of a form, with its validation error below it. */
export function FormField<Values extends FieldValues>({
  control,
  name,
  label,
  isInvalid,
  ...inputProps
}: Props<Values>): ReactNode {
  const {field, fieldState} = useController({control, name});
  const errorMessage = fieldState.error?.message;
  return (
    <Column gap="sm">
      <Text variant="label" aria-hidden>
        {label}
      </Text>
      <InputFrame
        {...inputProps}
        aria-label={label}
        ref={field.ref}
        value={field.value}
        onChangeText={field.onChange}
        onBlur={field.onBlur}
        isInvalid={isInvalid || fieldState.invalid}
      />
      {errorMessage ? <Notice tone="error" message={errorMessage} /> : null}
    </Column>
  );
}
