import type { ReactNode } from 'react';
import { IconButton } from './IconButton';
import { TextField } from './TextField';

interface SearchFieldProps {
  /** The accessible name and the placeholder. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  className?: string;
}

export function SearchField(props: SearchFieldProps): ReactNode {
  const { label, value, onChangeText } = props;
  return (
    <TextField
      {...props}
      isLabelHidden
      placeholder={label}
      icon="search"
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      trailing={
        value !== '' && (
          <IconButton
            icon="close-circle"
            tone="muted"
            label="Clear search"
            onPress={() => onChangeText('')}
          />
        )
      }
    />
  );
}
