import { useState, type ReactNode } from 'react';
import { TextInput, View, useWindowDimensions } from 'react-native';
import { CharacterCounter } from '@/components/ui/CharacterCounter';
import { joinClassNames } from '@/components/ui/class-names';
import { FieldError } from '@/components/ui/FieldError';
import { IconButton } from '@/components/ui/IconButton';
import { useThemeColors } from '@/components/ui/use-theme-colors';
import { VisibilityNote } from '@/components/ui/VisibilityNote';
import { getComposerInputProps } from './composer-input';

/** Leaves room for the header and a message above the keyboard of a small phone. */
const MAX_HEIGHT_RATIO = 0.17;
const COUNTER_THRESHOLD_RATIO = 0.9;

interface ChatComposerProps {
  label: string;
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
  onSend: () => void;
  /** Longer text is kept, and cannot be sent. */
  characterLimit: number;
  /** Who can see the text. */
  visibility?: string;
  isPrivate?: boolean;
  error?: string | null;
  isSendDisabled?: boolean;
}

export function ChatComposer({
  label,
  placeholder,
  value,
  onChangeText,
  onSend,
  characterLimit,
  visibility,
  isPrivate,
  error,
  isSendDisabled = false,
}: ChatComposerProps): ReactNode {
  const colors = useThemeColors();
  const { height } = useWindowDimensions();
  const [isFocused, setIsFocused] = useState(false);
  const { length } = value.trim();
  const isTooLong = length > characterLimit;
  const canSend = length > 0 && !isTooLong && !isSendDisabled;
  const errorMessage = isTooLong ? 'This is too long to send. Please shorten it.' : error;

  return (
    <View className="gap-1.5">
      <View
        className={joinClassNames(
          'flex-row items-end rounded-[28px] border bg-surface p-1',
          isFocused ? 'border-primary' : 'border-border'
        )}>
        <TextInput
          aria-label={label}
          aria-invalid={isTooLong}
          placeholder={placeholder}
          value={value}
          onChangeText={onChangeText}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          multiline
          maxFontSizeMultiplier={2}
          placeholderTextColor={colors.textMuted}
          cursorColor={colors.primary}
          className="min-h-12 min-w-0 flex-1 px-4 py-3 font-normal text-body text-text web:outline-none web:[field-sizing:content] web:placeholder-shown:text-muted"
          style={{ maxHeight: height * MAX_HEIGHT_RATIO }}
          {...getComposerInputProps(() => canSend && onSend())}
        />
        <IconButton
          label="Send"
          icon="arrow-up"
          variant="primary"
          isDisabled={!canSend}
          onPress={onSend}
        />
      </View>
      <FieldError message={errorMessage} />
      <View className="flex-row flex-wrap items-center gap-x-3 px-3">
        {visibility ? <VisibilityNote text={visibility} isPrivate={isPrivate} /> : null}
        {length >= characterLimit * COUNTER_THRESHOLD_RATIO && (
          <CharacterCounter length={length} limit={characterLimit} />
        )}
      </View>
    </View>
  );
}
