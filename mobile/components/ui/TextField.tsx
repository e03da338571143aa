import { useId, useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { CharacterCounter } from './CharacterCounter';
import { joinClassNames } from './class-names';
import { Field, getFieldBorderClassName, type FieldProps } from './Field';
import { Icon, type IconName } from './Icon';
import { useThemeColors } from './use-theme-colors';
import { VisibilityNote } from './VisibilityNote';

const MULTILINE_MIN_HEIGHT = 96;

// `maxLength` is omitted because it silently truncates pasted text.
export interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'maxLength' | 'style'> {
  value: string;
  /** Shows a counter. Longer text is kept, and the form's schema refuses it. */
  characterLimit?: number;
  /** Who can see the text, such as "Dr. Okafor can see this". */
  visibility?: string;
  /** Shows a lock instead of an eye beside `visibility`. */
  isPrivate?: boolean;
  minHeight?: number;
  icon?: IconName;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isLabelHidden,
  hint,
  error,
  className,
  characterLimit,
  visibility,
  isPrivate,
  multiline,
  minHeight = multiline ? MULTILINE_MIN_HEIGHT : 48,
  icon,
  trailing,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactNode {
  const colors = useThemeColors();
  const descriptionId = useId();
  const [isFocused, setIsFocused] = useState(false);
  const hasError = Boolean(error);
  const focusRing = `0px 0px 0px 1px ${hasError ? colors.danger : colors.primary}`;
  return (
    <Field {...{ label, isLabelHidden, hint, error, className, descriptionId }}>
      <View
        className={joinClassNames(
          'rounded-input border bg-surface',
          getFieldBorderClassName(hasError, isFocused)
        )}
        style={isFocused && { boxShadow: focusRing }}>
        <View className={joinClassNames('flex-row items-center', icon && 'pl-3.5')}>
          {icon && <Icon name={icon} size={18} tone="muted" />}
          <TextInput
            aria-label={label}
            aria-invalid={hasError}
            aria-describedby={error || hint ? descriptionId : undefined}
            multiline={multiline}
            textAlignVertical={multiline ? 'top' : 'center'}
            maxFontSizeMultiplier={2}
            placeholderTextColor={colors.textMuted}
            cursorColor={colors.primary}
            onFocus={(event) => {
              setIsFocused(true);
              onFocus?.(event);
            }}
            onBlur={(event) => {
              setIsFocused(false);
              onBlur?.(event);
            }}
            // A line height shifts single-line text off centre on iOS.
            className={joinClassNames(
              'min-w-0 flex-1 px-3.5 py-3 font-normal text-text web:outline-none',
              // Tailwind's reset turns an empty input a grey that is below 4.5:1.
              'web:placeholder-shown:text-muted',
              multiline ? 'text-body' : 'text-[16px]'
            )}
            style={{ minHeight }}
            {...inputProps}
          />
          {trailing}
        </View>
        {(visibility !== undefined || characterLimit !== undefined) && (
          <View className="flex-row items-center gap-3 px-3.5 pb-3">
            {visibility !== undefined && <VisibilityNote text={visibility} isPrivate={isPrivate} />}
            {characterLimit !== undefined && (
              <CharacterCounter length={inputProps.value.length} limit={characterLimit} />
            )}
          </View>
        )}
      </View>
    </Field>
  );
}
