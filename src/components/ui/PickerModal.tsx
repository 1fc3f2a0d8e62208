import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, Modal } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { ThemeScope, useTheme } from '../../theme';
import { normalizeSearchText } from '../../utils/normalizeSearchText';
import { EmptyState } from './EmptyState';
import type { IconName } from './Icon';
import { Divider } from './ListGroup';
import { ListRow } from './ListRow';
import { Screen } from './Screen';
import { ScreenHeader } from './ScreenHeader';
import { SearchField } from './SearchField';

interface PickerOption<Value extends string = string> {
  value: Value;
  label: string;
  description?: string;
  icon?: IconName;
  /** Further text that the search matches. */
  keywords?: string;
}

export interface PickerProps<Value extends string> {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  options: readonly PickerOption<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
}

/**
 * Returns the matches, led by labels that start with `searchText` or, without one, by the selection.
 * Options that match only by their hidden keywords come last.
 */
function searchOptions<Value extends string>(
  options: readonly PickerOption<Value>[],
  searchText: string,
  selectedValue: Value | null,
): PickerOption<Value>[] {
  const searchTerm = normalizeSearchText(searchText);
  const hasSearchTerm = (...texts: (string | undefined)[]): boolean =>
    normalizeSearchText(texts.join(' ')).includes(searchTerm);
  const visibleMatches = options.filter(({ label, description }) =>
    hasSearchTerm(label, description),
  );
  const keywordMatches = options.filter(({ keywords }) => hasSearchTerm(keywords));
  const leadingMatches = visibleMatches.filter(({ label, value }) =>
    searchTerm === '' ? value === selectedValue : normalizeSearchText(label).startsWith(searchTerm),
  );
  return [...new Set([...leadingMatches, ...visibleMatches, ...keywordMatches])];
}

function SearchableOptions<Value extends string>({
  onClose,
  options,
  value,
  onChange,
}: Omit<PickerProps<Value>, 'isOpen' | 'title'>): ReactElement {
  const { t } = useTranslation('ui');
  const [searchText, setSearchText] = useState('');
  return (
    <>
      <SearchField
        value={searchText}
        onChangeText={setSearchText}
        placeholder={t('search')}
        className="mx-4 mb-2"
      />
      <FlatList
        data={searchOptions(options, searchText, value)}
        keyExtractor={(option) => option.value}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="px-5 pb-10"
        initialNumToRender={16}
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={
          <EmptyState
            isCompact
            icon="search"
            variant="neutral"
            title={t('noResults.title')}
            message={t('noResults.message')}
          />
        }
        renderItem={({ item: option }) => (
          <ListRow
            title={option.label}
            subtitle={option.description}
            isSelected={option.value === value}
            onPress={() => {
              onClose();
              onChange(option.value);
            }}
          />
        )}
      />
    </>
  );
}

/** A full-screen searchable list, for one choice among many. */
export function PickerModal<Value extends string>({
  isOpen,
  title,
  ...listProps
}: PickerProps<Value>): ReactElement {
  const { onClose } = listProps;
  const { colors } = useTheme();
  return (
    <Modal
      visible={isOpen}
      statusBarTranslucent
      navigationBarTranslucent
      animationType="slide"
      aria-label={title}
      onRequestClose={onClose}
    >
      <ThemeScope>
        <KeyboardAvoidingView
          behavior="padding"
          style={{ flex: 1, backgroundColor: colors.background }}
        >
          <Screen header={<ScreenHeader leading="close" title={title} onLeadingPress={onClose} />}>
            <SearchableOptions {...listProps} />
          </Screen>
        </KeyboardAvoidingView>
      </ThemeScope>
    </Modal>
  );
}
