import { useDeferredValue, useState } from 'react';
import { useDebounce } from 'use-debounce';

const DEBOUNCE_MS = 200;

/** Returns the text of a search field, and the trimmed `query` that follows it after a pause. */
export function useSearchQuery() {
  const [text, setText] = useState('');
  const [debouncedText] = useDebounce(text.trim(), DEBOUNCE_MS);
  const query = useDeferredValue(debouncedText);
  return { text, setText, query };
}
