import type { ReactElement } from 'react';
import { type Control, type FieldValues, type Path, type Resolver, useController } from 'react-hook-form';
import { TextInput, type TextInputProps, View } from 'react-native';
import * as v from 'valibot';
import { t } from './messages';
import { Text } from './Text';
import { fonts, RADIUS, themedStyles } from './theme';

function explain({ type, requirement }: v.BaseIssue<unknown>): string {
  if (type === 'min_code_points') return t('tooShort', { limit: Number(requirement) });
  return type === 'max_code_points' ? t('tooLong', { limit: Number(requirement) }) : t('notValid');
}

/** Checks a form by the schema that the server uses. `wording` replaces the general message for a field. */
export function checkedBy<Values extends FieldValues>(
  schema: v.GenericSchema<Values>,
  wording: Record<string, string> = {},
): Resolver<Values> {
  return (values) => {
    const result = v.safeParse(schema, values, { abortPipeEarly: true });
    if (result.success) return { values: result.output, errors: {} };
    const errors = result.issues.map((issue) => {
      const name = v.getDotPath(issue) ?? '';
      return [name, { type: issue.type, message: wording[name] ?? explain(issue) }];
    });
    return { values: {}, errors: Object.fromEntries(errors) };
  };
}

const useStyles = themedStyles((theme) => ({
  field: { gap: 4 },
  input: {
    minHeight: 48,
    paddingHorizontal: 12,
    borderWidth: 1,
    borderRadius: RADIUS,
    borderColor: theme.outline,
    color: theme.ink,
    fontSize: 16,
    fontFamily: fonts.regular,
  },
  invalid: { borderColor: theme.danger },
}));

type Props<Values extends FieldValues> = TextInputProps & {
  control: Control<Values>;
  name: Path<Values>;
  label: string;
};

export function Field<Values extends FieldValues>({
  control,
  name,
  label,
  ...props
}: Props<Values>): ReactElement {
  const styles = useStyles();
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange, onBlur } = field;
  const error = fieldState.error?.message;
  return (
    <View style={styles.field}>
      <Text level="caption" strong aria-hidden>
        {label}
      </Text>
      <TextInput
        {...props}
        {...{ ref, value, onBlur }}
        onChangeText={onChange}
        aria-label={label}
        aria-invalid={Boolean(error)}
        style={[styles.input, error ? styles.invalid : null]}
      />
      {error ? (
        <Text level="caption" tone="danger" role="alert">
          {error}
        </Text>
      ) : null}
    </View>
  );
}
