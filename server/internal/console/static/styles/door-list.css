.door-list :is(th, td) {
  padding-block: 0.5rem;
}
.door-list tr {
  break-inside: avoid;
}

@media print, (width >= 45rem) {
  .time-box {
    width: 4.5rem;
    border-left: 1px solid var(--outline);
  }
}

@media screen and (width < 45rem) {
  .door-list :is(th, td) {
    padding-block: 0;
  }
  .time-box {
    display: none;
  }
}

@media print {
  .card.table-card {
    padding: 0;
    border: 0;
  }
  .door-list {
    font-size: 9pt;
  }
  .door-list :is(th, td) {
    padding-block: 0.25rem;
  }
  .door-list :is(tbody tr, .time-box) {
    border-color: var(--text-muted);
  }
  .door-list .tag {
    padding: 0;
    background: none;
    color: var(--text);
    font-size: inherit;
    font-weight: 700;
    text-transform: uppercase;
  }
}
