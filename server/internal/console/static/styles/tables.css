.card.table-card {
  padding-block: 0.25rem;
  padding-inline: 0.875rem;
}
table {
  width: 100%;
  border-collapse: collapse;
  font-size: 0.875rem;
}
th,
td {
  padding: 0.75rem 0.5rem;
  text-align: start;
}
th {
  font-weight: 600;
}
thead th {
  color: var(--text-muted);
  font-size: 0.8125rem;
  white-space: nowrap;
}
tbody tr {
  border-top: 1px solid var(--outline);
}
tbody:first-child tr:first-child {
  border-top: 0;
}
.value {
  white-space: pre-line;
}
.row-action {
  padding-block: 0.375rem;
  text-align: end;
}
.table-note {
  padding: 0.25rem 0.5rem 0.75rem;
}
.linked {
  position: relative;
}
.linked a {
  color: var(--primary);
  text-decoration: none;
}
.linked a::after {
  content: '';
  position: absolute;
  inset: 0;
}
.linked a:hover {
  text-decoration: underline;
}

@media print, (width >= 45rem) {
  .narrow {
    width: 1%;
    padding-right: 1.5rem;
    white-space: nowrap;
  }
  .row-action.narrow {
    padding-right: 0.5rem;
  }
  td.narrow.muted {
    font-variant-numeric: tabular-nums;
  }
  .changes .value {
    width: 30%;
  }
  .sessions tbody th {
    width: 52%;
  }
}

/* On a phone each row becomes a block of lines, with its action on the right. */
@media screen and (width < 45rem) {
  .stacking thead {
    display: none;
  }
  .stacking,
  .stacking tbody {
    display: block;
  }
  .stacking tbody tr {
    position: relative;
    display: grid;
    gap: 0.125rem;
    padding: 0.75rem 0.125rem;
  }
  .stacking tbody tr:first-child {
    border-top: 0;
  }
  .stacking tbody tr:has(.row-action) {
    padding-right: 7.25rem;
  }
  .stacking :is(th, td) {
    padding: 0;
  }
  .stacking td:empty,
  .stacking td.absent {
    display: none;
  }
  .stacking .row-action {
    position: absolute;
    top: 50%;
    right: 0;
    translate: 0 -50%;
  }
  .stacking .linked {
    position: static;
  }
  .stacking td > .tag {
    margin-block: 0.125rem;
  }
  .stacking [data-label] {
    display: grid;
    grid-template-columns: 2.75rem minmax(0, 1fr);
    align-items: baseline;
  }
  .stacking [data-label]::before {
    content: attr(data-label);
    color: var(--text-muted);
    font-size: 0.75rem;
    font-weight: 600;
  }
}
