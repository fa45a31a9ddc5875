import { useState, type ReactNode, type Ref } from 'react';
import { Controller, type Control, type FieldValues, type Path } from 'react-hook-form';
import { TextInput, View, type TextInputProps } from 'react-native';
import { layout, RADIUS, SPACE, themedStyles, TYPE, useColors } from '../../theme';
import { FieldError } from '../Section';
import { Text } from '../Text';

interface Props extends TextInputProps {
  label: string;
  error?: string;
  ref?: Ref<TextInput>;
}

export function TextField({ label, error, ...input }: Props): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={layout.stack}>
      <Text aria-hidden variant="label" tone="muted">
        {label}
      </Text>
      <TextInput
        // Names such as "V12" and "BD5" are not spelling mistakes.
        autoCorrect={input.multiline === true}
        {...input}
        aria-label={label}
        placeholderTextColor={colors.muted}
        cursorColor={colors.primary}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[
          styles.input,
          input.multiline && styles.multiline,
          isFocused && styles.focused,
          error !== undefined && styles.invalid,
        ]}
      />
      <FieldError message={error} />
    </View>
  );
}

interface FormTextProps<Values extends FieldValues, Output> extends Props {
  control: Control<Values, unknown, Output>;
  name: Path<Values>;
}

/** A text field bound to one value of a form. */
export function FormText<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: FormTextProps<Values, Output>): ReactNode {
  return (
    <Controller
      control={control}
      name={name}
      render={({ field, fieldState }) => (
        <TextField
          {...props}
          ref={field.ref}
          value={field.value ?? ''}
          onChangeText={field.onChange}
          error={fieldState.error?.message}
        />
      )}
    />
  );
}

const useStyles = themedStyles((colors) => ({
  input: {
    fontFamily: TYPE.body.fontFamily,
    fontSize: TYPE.body.fontSize,
    color: colors.text,
    minHeight: 52,
    paddingHorizontal: SPACE.l,
    paddingVertical: SPACE.m,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    borderRadius: RADIUS.control,
    backgroundColor: colors.surface,
  },
  multiline: { minHeight: 104, maxHeight: 180, textAlignVertical: 'top' },
  focused: {
    borderColor: colors.primary,
    outlineColor: colors.primary,
    outlineStyle: 'solid',
    outlineWidth: 1,
  },
  invalid: { borderColor: colors.drop, outlineColor: colors.drop },
}));
