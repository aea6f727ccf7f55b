* {
  box-sizing: border-box;
  margin: 0;
}
[hidden] {
  display: none !important;
}
body {
  background: var(--background);
  color: var(--text);
  font:
    0.9375rem/1.45 Inter,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
  -webkit-font-smoothing: antialiased;
}
h1 {
  font: 600 1.75rem/1.2 var(--display-font);
}
h2 {
  font-size: 1.0625rem;
  font-weight: 600;
}
strong {
  font-weight: 600;
}
ul,
ol {
  padding: 0;
  list-style: none;
}
a {
  color: inherit;
}
button,
input,
select {
  color: inherit;
  font: inherit;
}
:focus-visible {
  outline: 2px solid var(--primary);
  outline-offset: 2px;
}
.muted,
.caption {
  color: var(--text-muted);
}
.muted strong {
  color: var(--text);
}
.caption {
  display: block;
  font-size: 0.8125rem;
  font-weight: 400;
}
.visually-hidden,
.skip-link:not(:focus) {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
  white-space: nowrap;
}
.skip-link {
  position: absolute;
  z-index: 1;
  padding: 1rem;
  background: var(--hero);
}

.masthead {
  background: var(--hero);
  color: var(--on-hero);
}
.masthead :focus-visible {
  outline-color: var(--hero-accent);
  outline-offset: -2px;
}
.masthead-row,
main {
  max-width: 70rem;
  margin-inline: auto;
  padding-inline: 1.75rem;
}
.masthead-row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  column-gap: 1.5rem;
  min-height: 3.75rem;
}
.masthead-row a,
.masthead-row button {
  display: flex;
  align-items: center;
  min-height: var(--control-height);
  padding: 0;
  border: 0;
  background: none;
  text-decoration: none;
  cursor: pointer;
}
.masthead-row :is(nav a, button):hover {
  text-decoration: underline;
  text-underline-offset: 0.5em;
}
.masthead nav {
  display: flex;
  flex-wrap: wrap;
  column-gap: 1.5rem;
  margin-left: 0.75rem;
  font-weight: 600;
}
.masthead nav [aria-current] {
  color: var(--hero-accent);
  text-decoration: underline 2px;
  text-underline-offset: 0.5em;
}
.masthead form {
  margin-left: auto;
}
.brand {
  gap: 0.5rem;
  font: 600 1.1875rem var(--display-font);
}
.brand .lotus {
  width: 2.125rem;
  stroke-width: 6;
}

main,
.stack {
  display: flex;
  flex-direction: column;
  gap: 0.875rem;
}
main {
  padding-block: 1.5rem 4rem;
}
.page-heading {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 0.75rem 1.5rem;
}
.section-heading {
  margin-top: 0.5rem;
}
.section-heading span {
  margin-left: 0.375rem;
  font-size: 0.9375rem;
  font-weight: 400;
}
.columns {
  display: grid;
  grid-template-columns: minmax(0, 3fr) minmax(0, 2fr);
  gap: 0.875rem;
}
.form-page {
  width: 100%;
  max-width: 42.5rem;
  margin-inline: auto;
}
.notices:has(+ .form-page) {
  width: 100%;
  max-width: 42.5rem;
  margin-inline: auto;
}
.actions {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 0.75rem;
}
.actions.spread {
  justify-content: space-between;
}
.pagination {
  justify-content: center;
}

@media screen and (width < 45rem) {
  h1 {
    font-size: 1.625rem;
  }
  .masthead-row,
  main {
    padding-inline: 1rem;
  }
  .masthead nav {
    order: 1;
    width: 100%;
    margin: -0.25rem 0 0.25rem;
    column-gap: 1.25rem;
  }
  .columns {
    grid-template-columns: minmax(0, 1fr);
  }
}

@media print {
  .masthead,
  main .actions,
  main .back-link {
    display: none;
  }
  :root {
    color-scheme: light;
  }
  body {
    background: none;
  }
  main {
    max-width: none;
    padding: 0;
  }
}
