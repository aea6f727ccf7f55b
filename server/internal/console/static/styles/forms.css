.button,
::file-selector-button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  gap: 0.5rem;
  min-height: var(--control-height);
  padding: 0.5rem 1.25rem;
  border: 1px solid transparent;
  border-radius: 10px;
  background: var(--surface-variant);
  color: var(--text);
  font: inherit;
  font-weight: 600;
  text-decoration: none;
  overflow-wrap: normal;
  cursor: pointer;
}
.button:hover {
  opacity: 0.88;
}
.button:active,
[aria-busy='true'] .button {
  opacity: 0.7;
}
[aria-busy='true'] .button {
  cursor: progress;
}
.button:has(:focus-visible) {
  outline: 2px solid var(--primary);
}
.button.primary {
  background: var(--primary);
  color: var(--on-primary);
}
.button.danger {
  background: var(--error);
  color: var(--surface);
}
.button.small {
  min-height: 2.75rem;
  padding-inline: 1rem;
  font-size: 0.875rem;
}
.button.plain {
  padding-inline: 0;
  background: none;
  color: var(--primary);
}
.button.plain.danger {
  color: var(--error);
}
.button.plain.quiet {
  color: var(--text-muted);
}

.form {
  gap: 1.125rem;
}
.field {
  display: grid;
  align-content: start;
  gap: 0.375rem;
  min-width: 0;
  padding: 0;
  border: 0;
}
.field > label:not(.search-field),
legend {
  padding: 0;
  font-size: 0.875rem;
  font-weight: 600;
}
legend {
  margin-bottom: 0.375rem;
}
.field-row {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(7.5rem, 1fr));
  gap: 0.75rem;
}
.field-error {
  color: var(--error);
  font-size: 0.8125rem;
  font-weight: 600;
}

/* A font size below 1rem makes Safari on iOS zoom in on focus. */
.field > input,
select,
.search-field {
  width: 100%;
  min-width: 0;
  min-height: var(--control-height);
  padding: 0 0.875rem;
  border: 1px solid color-mix(in srgb, var(--text-muted) 70%, var(--surface));
  border-radius: 10px;
  background: var(--surface-variant);
  font-size: 1rem;
}
:is(.field > input, select):focus,
.search-field:focus-within {
  outline: 2px solid var(--primary);
  outline-offset: -1px;
}
.field > input[aria-invalid] {
  border-color: var(--error);
  outline-color: var(--error);
}
.field > input[type='file'] {
  padding: 0.875rem;
  border-style: dashed;
  color: var(--text-muted);
  font-size: 0.9375rem;
  cursor: pointer;
}
::file-selector-button {
  min-height: 2.75rem;
  margin-right: 0.875rem;
  padding-inline: 1rem;
  border-color: var(--outline);
  background: var(--surface);
}
.field > .code-input {
  min-height: 3.5rem;
  font-size: 1.5rem;
  font-weight: 600;
  letter-spacing: 0.35em;
  text-align: center;
}
::placeholder {
  color: var(--text-muted);
  text-overflow: ellipsis;
  opacity: 1;
}

.search-form {
  display: flex;
  gap: 0.75rem;
}
.search-field {
  display: flex;
  align-items: center;
  gap: 0.625rem;
}
.search-field .icon {
  color: var(--text-muted);
}
.search-field input {
  flex: 1;
  align-self: stretch;
  min-width: 0;
  padding: 0;
  border: 0;
  outline: 0;
  background: none;
  text-overflow: ellipsis;
}

.choices {
  display: flex;
  flex-wrap: wrap;
  gap: 0.5rem;
}
.choices.scrolling {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(13rem, 1fr));
  max-height: 15rem;
  overflow-y: auto;
}
.choice {
  display: flex;
  align-items: center;
  gap: 0.625rem;
  min-height: var(--control-height);
  padding: 0.25rem 0.875rem;
  border: 1px solid var(--outline);
  border-radius: 10px;
  cursor: pointer;
}
.choice:has(:checked) {
  border-color: var(--primary);
  background: var(--primary-container);
}
.choice input {
  flex: none;
  width: 1.125rem;
  height: 1.125rem;
  accent-color: var(--primary);
}

@media screen and (width < 45rem) {
  .field-row {
    grid-template-columns: repeat(2, minmax(0, 1fr));
  }
  .field-row > .field:not(:has([type='time'])) {
    grid-column: 1 / -1;
  }
  .choice,
  .page-heading .actions,
  .page-heading .actions > *,
  .dialog .actions > :not(.plain) {
    flex: auto;
  }
  .page-heading form .button {
    width: 100%;
  }
}
