import { COMPANY_LIMITS, MIN_PASSWORD_LENGTH } from '@owner-dashboard/shared';
import { Checkbox, FormControlLabel, Stack, TextField, type TextFieldProps } from '@mui/material';
import type { InputHTMLAttributes, ReactElement, ReactNode } from 'react';
import { useController, useWatch, type FieldValues } from 'react-hook-form';
import { dateText, format, parseAmount } from '../../services/format';

interface InputProps extends Pick<
  TextFieldProps,
  'type' | 'autoComplete' | 'autoFocus' | 'multiline' | 'children'
> {
  name: string;
  label: string;
  hint?: string;
  optional?: boolean;
  maxLength?: number;
  /** True, or what is wrong with text that is not empty. */
  check?(text: string, values: FieldValues): true | string;
  onChange?(): void;
  html?: InputHTMLAttributes<HTMLInputElement>;
}

/** A field of the surrounding form. With children, it is a list of those options. */
export function TextInput({
  name,
  hint,
  optional,
  maxLength = Infinity,
  check,
  onChange,
  html,
  ...props
}: InputProps): ReactElement {
  const validate = (text: string, values: FieldValues): true | string => {
    if (!text.trim()) return optional || 'Fill this in.';
    if (text.length > maxLength) return `Use at most ${format.number(maxLength)} characters.`;
    return check?.(text, values) ?? true;
  };
  const { field, fieldState } = useController({ name, rules: { validate, onChange } });
  const { ref, ...control } = field;
  return (
    <TextField
      autoComplete="off"
      {...props}
      {...control}
      inputRef={ref}
      select={Boolean(props.children)}
      minRows={props.multiline ? 3 : undefined}
      error={fieldState.invalid}
      helperText={fieldState.error?.message ?? hint ?? (optional && !props.children && 'Optional')}
      slotProps={{
        htmlInput: { dir: 'auto', ...html },
        inputLabel: { shrink: true },
        select: { native: true },
      }}
    />
  );
}

/** Values with their labels. */
export type Choices = readonly (readonly [value: string, label: string])[];

export const optionsOf = (choices: Choices): ReactElement[] =>
  choices.map(([value, label]) => (
    <option key={value} value={value}>
      {label}
    </option>
  ));

export function SelectInput({ choices, ...props }: InputProps & { choices: Choices }): ReactElement {
  return (
    <TextInput optional {...props}>
      {optionsOf(choices)}
    </TextInput>
  );
}

export function MoneyInput(props: InputProps): ReactElement {
  const check = (text: string): true | string =>
    !Number.isNaN(parseAmount(text)) || 'Type riyals, such as 1250.50.';
  return (
    <TextInput {...props} label={`${props.label} (QAR)`} check={check} html={{ inputMode: 'decimal' }} />
  );
}

const DATES = { min: '2000-01-01', max: '2099-12-31' };

export function DateInput({ check, ...props }: InputProps): ReactElement {
  const inRange = (date: string, values: FieldValues): true | string =>
    date < DATES.min || date > DATES.max ? 'Check the year.' : (check?.(date, values) ?? true);
  // The browser chooses whether the day or the month comes first, so the date is also spelled out.
  const chosen = useWatch<Record<string, string>, string>({ name: props.name });
  return (
    <TextInput
      {...props}
      hint={chosen.length === DATES.max.length ? dateText(chosen) : undefined}
      type="date"
      check={inRange}
      html={DATES}
    />
  );
}

export function CheckInput({ name, label }: { name: string; label: string }): ReactElement {
  const { field } = useController<Record<string, boolean>>({ name });
  return (
    <FormControlLabel label={label} control={<Checkbox checked={field.value} onChange={field.onChange} />} />
  );
}

/** The `name` and `nameAr` of a brand, a branch or special days. */
export function NameInputs(): ReactElement {
  const maxLength = COMPANY_LIMITS.nameLength;
  return (
    <>
      <TextInput name="name" label="Name" maxLength={maxLength} autoFocus />
      <TextInput
        name="nameAr"
        label="Arabic name"
        maxLength={maxLength}
        optional
        hint="Optional. Phones set to Arabic show it."
      />
    </>
  );
}

export function NewPasswordInputs({ name, label }: { name: string; label: string }): ReactElement {
  const field = { type: 'password', autoComplete: 'new-password' };
  const rule = `At least ${MIN_PASSWORD_LENGTH} characters.`;
  return (
    <>
      <TextInput
        {...field}
        name={name}
        label={label}
        hint={rule}
        check={(text) => text.length >= MIN_PASSWORD_LENGTH || rule}
      />
      <TextInput
        {...field}
        name="repeated"
        label="Repeat the password"
        check={(text, values) => text === values[name] || 'The two passwords differ.'}
      />
    </>
  );
}

export function TimeZoneInput({ current }: { current: string }): ReactElement {
  const zones = [...new Set([current, ...Intl.supportedValuesOf('timeZone')])].sort();
  return (
    <SelectInput
      name="timeZone"
      label="Time zone"
      hint="Days start at midnight here. It cannot change once there are sales."
      choices={zones.map((zone) => [zone, zone.replaceAll('_', ' ')])}
    />
  );
}

export function InputRow({ children }: { children: ReactNode }): ReactElement {
  return (
    <Stack direction={{ xs: 'column', sm: 'row' }} spacing={2}>
      {children}
    </Stack>
  );
}
