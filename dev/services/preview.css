/*
 * A phone keeps the layout of a covered screen, while the navigators' web build sets display: none.
 * A list would then measure every row as 0 high, render them all and lose its scroll position.
 */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
