.icon,
.lotus {
  flex: none;
  fill: none;
  stroke: currentcolor;
  stroke-linecap: round;
  stroke-linejoin: round;
}
.icon {
  width: 1.25rem;
  height: 1.25rem;
  stroke-width: 2;
}
.lotus {
  aspect-ratio: 164 / 100;
  color: var(--hero-accent);
}
.icon-tile {
  display: grid;
  flex: none;
  place-items: center;
  width: 2.75rem;
  height: 2.75rem;
  border-radius: 10px;
  background: var(--tone-container, var(--primary-container));
  color: var(--tone, var(--primary));
}
.card {
  padding: 1.25rem;
  border: 1px solid var(--outline);
  border-radius: 12px;
  background: var(--surface);
}

.tags {
  display: flex;
  flex-wrap: wrap;
  gap: 0.5rem;
}
.tag {
  display: inline-block;
  padding: 0.25rem 0.625rem;
  border-radius: 1rem;
  background: var(--tone-container);
  color: var(--tone);
  font-size: 0.75rem;
  font-weight: 600;
  line-height: 1rem;
}
.notices {
  display: grid;
  gap: 0.5rem;
}
.notices:empty {
  display: none;
}
.notice {
  display: flex;
  gap: 0.625rem;
  padding: 0.75rem 0.875rem;
  border-radius: 10px;
  background: var(--tone-container);
  color: var(--tone);
  font-size: 0.875rem;
  font-weight: 600;
  line-height: 1.25rem;
}

.tabs {
  display: flex;
  flex-wrap: wrap;
  padding: 0.1875rem;
  border-radius: 12px;
  background: var(--surface-variant);
}
.tabs a {
  display: grid;
  flex: auto;
  place-items: center;
  min-height: 2.75rem;
  padding-inline: 1rem;
  border: 1px solid transparent;
  border-radius: 10px;
  color: var(--text-muted);
  font-size: 0.875rem;
  font-weight: 600;
  text-decoration: none;
}
.tabs a:hover {
  color: var(--text);
}
.tabs a[aria-current] {
  border-color: var(--outline);
  background: var(--surface);
  color: var(--primary);
}
.back-link {
  display: flex;
  align-items: center;
  align-self: start;
  min-height: 2.75rem;
  margin: -0.625rem 0 -0.75rem -0.375rem;
  color: var(--primary);
  font-weight: 600;
  text-decoration: none;
}

.hero {
  position: relative;
  display: grid;
  gap: 0.25rem;
  overflow: hidden;
  padding: 1.75rem;
  border-radius: 20px;
  background: var(--hero);
  color: var(--on-hero);
}
.hero h2 {
  font: 600 1.75rem/1.2 var(--display-font);
}
.hero .lotus {
  position: absolute;
  right: -1.5rem;
  bottom: -1rem;
  width: 17rem;
  opacity: 0.25;
  stroke-width: 1.25;
}
.eyebrow {
  color: var(--hero-accent);
  font-size: 0.75rem;
  font-weight: 700;
  letter-spacing: 0.08em;
  text-transform: uppercase;
}
.hero-counts {
  margin-top: 0.75rem;
  color: var(--hero-accent);
  font-weight: 600;
}

.steps {
  padding-block: 0;
  counter-reset: step;
}
.steps > li {
  display: grid;
  grid-template-columns: 2rem minmax(0, 46rem);
  gap: 1rem;
  padding-block: 1.25rem;
  counter-increment: step;
}
.steps > li::before {
  content: counter(step);
  display: grid;
  place-items: center;
  width: 2rem;
  height: 2rem;
  border-radius: 50%;
  background: var(--primary-container);
  color: var(--primary);
  font-weight: 700;
}
.steps h2 {
  margin-block: 0.25rem -0.625rem;
}

.link-list,
.detail-list {
  padding-block: 0.25rem;
}
.link-list {
  display: grid;
}
.link-row {
  display: flex;
  align-items: center;
  gap: 0.875rem;
  padding-block: 0.875rem;
  text-decoration: none;
}
.link-row:hover strong,
.back-link:hover {
  text-decoration: underline;
}
.detail-list li {
  display: flex;
  flex-wrap: wrap;
  column-gap: 1rem;
  padding-block: 0.75rem;
  font-size: 0.875rem;
}
.detail-list strong {
  flex: 0 1 16rem;
}
.detail-list span {
  flex: 1 1 20rem;
}
:is(.steps > li, .link-row, .detail-list li):not(:first-child) {
  border-top: 1px solid var(--outline);
}

.empty-state {
  display: grid;
  justify-items: center;
  gap: 0.5rem;
  padding-block: 3rem;
  text-align: center;
}
.empty-state p {
  max-width: 28rem;
}
.empty-state .icon-tile {
  margin-bottom: 0.5rem;
}
.empty-state .button {
  margin-top: 0.75rem;
}
.dialog {
  width: 100%;
  max-width: 27rem;
  margin: clamp(0rem, 5vw - 1rem, 3rem) auto 0;
  padding: clamp(1.25rem, 4vw, 2rem);
  border-radius: 20px;
}
.dialog.wide {
  max-width: 36rem;
}
.emblem {
  display: grid;
  place-items: center;
  width: 4rem;
  height: 4rem;
  border-radius: 1rem;
  background: var(--hero);
}
.emblem .lotus {
  width: 2.875rem;
  stroke-width: 5;
}
.affected-list {
  display: grid;
  gap: 0.5rem;
  max-height: 15rem;
  overflow-y: auto;
  padding: 0.875rem;
  border-radius: 10px;
  background: var(--surface-variant);
  font-size: 0.875rem;
}
.thumbnail {
  display: grid;
  flex: none;
  place-items: center;
  width: 4rem;
  height: 4rem;
  border-radius: 10px;
  background: var(--surface-variant);
  color: var(--text-muted);
  object-fit: cover;
}

@media screen and (width < 45rem) {
  .card:not(.dialog) {
    padding-inline: 1rem;
  }
  .hero {
    padding: 1.25rem;
  }
  .hero h2 {
    font-size: 1.5rem;
  }
  .hero .lotus {
    width: 11rem;
    opacity: 0.15;
  }
  .tabs {
    width: 100%;
  }
  .tabs a {
    padding-inline: 0.125rem;
  }
}
