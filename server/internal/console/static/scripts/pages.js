// Enhancements that any page may use. Each page also works without them.
import { FILE_TOO_LARGE_MESSAGE } from './dom.js';

function createSearchKey(text) {
  return text.normalize('NFD').replace(/\p{M}/gu, '').toLowerCase();
}

function enableFilter(input) {
  const scope = input.closest('[data-filter-scope]');
  const hasVisibleItem = (element) => element.querySelector('[data-filter-item]:not([hidden])');
  input.addEventListener('input', () => {
    const words = createSearchKey(input.value).split(/\s+/);
    for (const item of scope.querySelectorAll('[data-filter-item]')) {
      const itemKey = createSearchKey(item.textContent);
      item.hidden = !words.every((word) => itemKey.includes(word));
    }
    for (const group of scope.querySelectorAll('[data-filter-group]')) {
      group.hidden = !hasVisibleItem(group);
    }
    scope.querySelector('[data-filter-empty]').hidden = Boolean(hasVisibleItem(scope));
  });
  // Enter would submit the enclosing form, which publishes.
  input.addEventListener('keydown', (event) => {
    if (event.key === 'Enter') event.preventDefault();
  });
}

/** Refuses an oversized file before it is sent, and asks for the sheet only of a CSV file. */
function enableSpreadsheetChecks(input) {
  const sheetField = input.form.querySelector('[data-csv-only]');
  const checkFile = () => {
    const [file] = input.files;
    input.setCustomValidity(
      file?.size > Number(input.dataset.maxSize) ? FILE_TOO_LARGE_MESSAGE : '',
    );
    if (sheetField) sheetField.hidden = !file || /\.xlsx?$/i.test(file.name);
  };
  input.addEventListener('change', checkFile);
  window.addEventListener('pageshow', checkFile);
  checkFile();
}

/** A double click would otherwise add two registrations, or confirm a preview twice. */
function preventDoubleSubmission(form) {
  // After this time the user may submit again, for example after cancelling the navigation.
  const busyTimeoutMs = 10_000;
  const clearBusyState = () => form.removeAttribute('aria-busy');
  form.addEventListener('submit', (event) => {
    if (form.hasAttribute('aria-busy')) return event.preventDefault();
    form.setAttribute('aria-busy', 'true');
    setTimeout(clearBusyState, busyTimeoutMs);
  });
  window.addEventListener('pageshow', clearBusyState);
}

document.querySelectorAll('[data-filter]').forEach(enableFilter);
document.querySelectorAll('form input[type="file"]').forEach(enableSpreadsheetChecks);
document.querySelectorAll('form[method="post"]').forEach(preventDoubleSubmission);
document.querySelector('[data-print]')?.addEventListener('click', () => window.print());
