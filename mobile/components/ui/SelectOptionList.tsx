import { useState, type ReactNode } from 'react';
import { FlatList } from 'react-native';
import type { ChoiceOption } from './choice';
import { Divider } from './Divider';
import { Icon } from './Icon';
import { getRowLabel, RowContent } from './RowContent';
import { SearchField } from './SearchField';
import { Text } from './Text';
import { Touchable } from './Touchable';

const MAX_OPTION_COUNT_WITHOUT_SEARCH = 8;

export interface SelectOption<Value> extends ChoiceOption<Value> {
  description?: string;
}

interface SelectOptionListProps<Value> {
  options: readonly SelectOption<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
}

export function SelectOptionList<Value extends string | number>({
  options,
  value,
  onChange,
}: SelectOptionListProps<Value>): ReactNode {
  const [query, setQuery] = useState('');
  const isSearchable = options.length > MAX_OPTION_COUNT_WITHOUT_SEARCH;
  const searchTerm = query.trim().toLowerCase();
  const matches = options.filter(({ label, description = '' }) =>
    `${label} ${description}`.toLowerCase().includes(searchTerm)
  );
  return (
    <>
      {isSearchable && <SearchField label="Search" value={query} onChangeText={setQuery} />}
      <FlatList
        data={matches}
        keyExtractor={(option) => String(option.value)}
        keyboardShouldPersistTaps="handled"
        // A fixed height keeps the search field still while the matches change.
        className={isSearchable ? 'h-96' : 'grow-0'}
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={
          <Text tone="muted" className="py-6 text-center">
            {searchTerm ? 'Nothing matches. Try another word.' : 'There is nothing to choose yet.'}
          </Text>
        }
        renderItem={({ item }) => {
          const content = { title: item.label, subtitle: item.description };
          return (
            <Touchable
              role="radio"
              label={getRowLabel(content)}
              aria-checked={item.value === value}
              hasInsetFocusRing
              onPress={() => onChange(item.value)}
              className="flex-row items-center gap-3 rounded-input py-3">
              <RowContent {...content} />
              {item.value === value && <Icon name="checkmark-circle" tone="primary" />}
            </Touchable>
          );
        }}
      />
    </>
  );
}
