.desk-heading {
  align-items: baseline;
  row-gap: 0.125rem;
}
.arrival-count {
  font-size: 1.25rem;
  font-weight: 700;
}
.scan-field {
  min-height: 3.375rem;
  font-size: 1.0625rem;
}
#matches:empty {
  display: none;
}

.result {
  display: flex;
  align-items: center;
  gap: 1.5rem;
  min-height: 11.5rem;
  padding: 1.25rem 1.75rem;
  border-radius: 20px;
  background: var(--tone-container);
  font-size: 1rem;
}
.result > .icon {
  width: 5rem;
  height: 5rem;
  color: var(--tone);
  stroke-width: 1.75;
}
.result.neutral > .icon {
  stroke-width: 1.25;
}
.result-headline {
  color: var(--tone);
  font-size: 1.375rem;
  font-weight: 700;
  line-height: 1.3;
}
.result-title {
  margin-block: 0.125rem 0.25rem;
  font: 600 2.5rem/1.15 var(--display-font);
}
.result:not(.neutral) .result-title:first-child,
.result-advice {
  color: var(--tone);
}
.result-advice {
  margin-top: 0.25rem;
  font-weight: 600;
}
.missed-results {
  display: grid;
  grid-template-columns: auto minmax(0, 1fr) auto;
  align-items: start;
  box-shadow: inset 0 0 0 1px var(--tone);
}
.missed-results span {
  display: block;
  font-weight: 400;
}
.missed-results > ul {
  grid-area: 2 / 2 / auto / -1;
  display: grid;
  gap: 0.375rem;
  color: var(--text);
  font-size: 1rem;
  overflow-wrap: anywhere;
}
.missed-results > button {
  background: var(--surface);
}
.recent-scans td:first-child {
  width: 14%;
  font-variant-numeric: tabular-nums;
}

/* Two equal results in a row must still look like two scans. */
@media (prefers-reduced-motion: no-preference) {
  .result:not(.neutral) > .icon {
    animation: enlarge 200ms ease-out;
  }
}

@keyframes enlarge {
  from {
    scale: 0.6;
  }
}

@media screen and (width < 45rem) {
  .result {
    flex-direction: column;
    justify-content: center;
    gap: 0.5rem;
    min-height: 14rem;
    padding: 1.25rem 1rem;
    text-align: center;
  }
  .result > .icon {
    width: 3.5rem;
    height: 3.5rem;
  }
  .result-headline {
    font-size: 1.1875rem;
  }
  .result-title {
    font-size: 1.75rem;
  }
  .stacking.recent-scans tbody tr {
    grid-template-columns: 3.25rem minmax(0, 1fr);
  }
  .recent-scans td:first-child {
    grid-row: span 2;
    width: auto;
  }
}
