import { useState, type ReactElement } from 'react';
import { useDebouncedCallback } from 'use-debounce';

import { SearchField } from '../ui';

const SEARCH_DEBOUNCE_MS = 250;
const MAX_SEARCH_LENGTH = 100;

interface DebouncedSearchFieldProps {
  placeholder: string;
  /** Receives the trimmed text once typing pauses, and at once when the field is cleared. */
  onSearch: (search: string) => void;
  className?: string;
}

/** Holds the typed text itself, so that a keystroke does not render the parent's list. */
export function DebouncedSearchField({
  onSearch,
  ...fieldProps
}: DebouncedSearchFieldProps): ReactElement {
  const [text, setText] = useState('');
  const scheduleSearch = useDebouncedCallback(onSearch, SEARCH_DEBOUNCE_MS);

  function changeText(newText: string): void {
    setText(newText);
    scheduleSearch(newText.trim());
    if (newText === '') scheduleSearch.flush();
  }

  return (
    <SearchField
      value={text}
      onChangeText={changeText}
      onSubmitEditing={() => scheduleSearch.flush()}
      maxLength={MAX_SEARCH_LENGTH}
      {...fieldProps}
    />
  );
}
