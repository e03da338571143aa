import { useState, type ReactNode } from 'react';
import { TextInput, View } from 'react-native';
import { joinClassNames } from './class-names';
import { FieldError } from './FieldError';
import { Text } from './Text';

interface CodeFieldProps {
  label: string;
  value: string;
  onChangeText: (digits: string) => void;
  onSubmit?: () => void;
  digitCount?: number;
  error?: string | null;
  autoFocus?: boolean;
}

function getBoxClassName(isFilled: boolean, isActive: boolean, hasError: boolean): string {
  if (hasError) return 'border-2 border-danger bg-surface';
  if (isFilled) return 'border-2 border-primary bg-primary-tint';
  return isActive ? 'border-2 border-primary bg-surface' : 'border border-input-border bg-surface';
}

/** One invisible input over the boxes, so that paste, autofill and screen readers see one field. */
export function CodeField({
  label,
  value,
  onChangeText,
  onSubmit,
  digitCount = 6,
  error,
  autoFocus,
}: CodeFieldProps): ReactNode {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View className="gap-2">
      <View>
        <View aria-hidden className="flex-row gap-2">
          {Array.from({ length: digitCount }, (_, index) => {
            const isActive = isFocused && index === value.length;
            return (
              <View
                key={index}
                className={joinClassNames(
                  'min-h-[60px] flex-1 items-center justify-center rounded-[14px]',
                  getBoxClassName(index < value.length, isActive, Boolean(error))
                )}>
                {isActive ? (
                  <View className="h-5 w-0.5 bg-primary" />
                ) : (
                  <Text variant="title">{value[index]}</Text>
                )}
              </View>
            );
          })}
        </View>
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          value={value}
          // Not `maxLength`: it would cut a pasted " 042 917" before the spaces are removed.
          onChangeText={(text) => onChangeText(text.replace(/\D/g, '').slice(0, digitCount))}
          onSubmitEditing={onSubmit}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          autoFocus={autoFocus}
          inputMode="numeric"
          autoComplete="one-time-code"
          caretHidden
          // iOS delivers no touches to a view whose opacity is 0.01 or less.
          className="absolute inset-0 text-body text-transparent opacity-[0.02]"
        />
      </View>
      <FieldError message={error} />
    </View>
  );
}
