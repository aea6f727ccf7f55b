/* The report stays in view while a picture far down the page is replaced. */
#picture-report:not(:has(.notice:nth-child(2))) {
  position: sticky;
  top: 0.75rem;
  z-index: 1;
}
.owners {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(18rem, 100%), 1fr));
  gap: 0.75rem;
}
.card.owner {
  display: flex;
  align-items: center;
  gap: 0.875rem;
  padding-block: 0.625rem;
  padding-inline: 0.875rem;
}
.owner.speaker .thumbnail {
  border-radius: 50%;
}
.owner-actions {
  display: flex;
  gap: 1.25rem;
  margin-block: -0.5rem -0.625rem;
  font-size: 0.875rem;
}
.owner-actions .button {
  position: relative;
}
