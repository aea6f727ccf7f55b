import { cloneTemplate } from './dom.js';
import { sendRequest } from './request.js';

// A scanner types its next character or Enter within this delay, so a scan starts no search.
const DEBOUNCE_MS = 300;
const MIN_QUERY_LENGTH = 2;
const REQUEST_TIMEOUT_MS = 8000;

/** Shows in `container` the people who match the text of `input` while it is typed. */
export function enableSearch(input, container) {
  let timerId;

  async function searchPeople(text) {
    const response = await sendRequest('/check-in/search', {
      body: { text },
      timeoutMs: REQUEST_TIMEOUT_MS,
    }).catch(() => null);
    // The text was edited or submitted while the request was in progress.
    if (text !== input.value) return;
    if (response) container.innerHTML = response.matchesHtml;
    else container.replaceChildren(cloneTemplate('search-failure'));
  }

  function clearSearch() {
    clearTimeout(timerId);
    input.value = '';
    container.replaceChildren();
  }

  input.addEventListener('input', () => {
    clearTimeout(timerId);
    if (input.value.trim().length < MIN_QUERY_LENGTH) container.replaceChildren();
    else timerId = setTimeout(searchPeople, DEBOUNCE_MS, input.value);
  });
  input.addEventListener('keydown', (event) => {
    if (event.key === 'Escape') clearSearch();
  });
  return { clearSearch };
}
