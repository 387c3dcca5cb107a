@page {
  margin: 11mm 13mm;
}

@media print {
  :root {
    color-scheme: light;
    --page: none;
    --card: none;
    --card-shadow: none;
    --text: #000000;
    --quiet: #444444;
    --hairline: #d9dde1;
  }

  body {
    max-width: none;
    padding: 0;
    line-height: 1.3;
  }

  details:not([open]),
  .placeholder,
  .cards .picture,
  .cards p {
    display: none;
  }

  main,
  .method {
    gap: 0.875rem;
  }

  section,
  .overview {
    gap: 0.375rem;
  }

  header {
    grid-template-columns: 1fr;
  }

  header:has(img) {
    grid-template-columns: 1fr 44mm;
  }

  header .picture {
    order: 1;
    border-radius: 0.75rem;
  }

  h1 {
    font-size: 2rem;
  }

  a {
    text-decoration: none;
  }

  .columns {
    grid-template-columns: 39% 1fr;
    column-gap: 1.5rem;
  }

  .extras {
    grid-template-columns: 1fr;
    gap: 0.375rem;
  }

  .extras section {
    grid-template-columns: 5.25rem 1fr;
    row-gap: 0;
    align-items: baseline;
  }

  .nutrition p {
    grid-column: 2;
  }

  .badges li,
  .caution {
    border: 1px solid;
  }

  .lines li,
  .tips div {
    padding: 0.25rem 0;
  }

  .amount {
    min-width: 4.5rem;
  }

  .steps ol {
    gap: 0.5rem;
  }

  .steps li::before {
    width: 1.25em;
    background: none;
    color: var(--accent);
    font-size: 1.125rem;
    line-height: 1;
  }

  li,
  .caution {
    break-inside: avoid;
  }

  .tips dt,
  .tips dd,
  .nutrition dt,
  .nutrition dd {
    display: inline;
  }

  .nutrition dd {
    font-size: 0.875rem;
  }

  .extras h2 {
    font-size: 1rem;
  }

  .cards,
  .nutrition dl {
    display: flex;
    flex-wrap: wrap;
    gap: 0 0.5rem;
    padding: 0;
  }

  .cards a {
    display: block;
    overflow: visible;
  }

  .cards h3 {
    margin: 0 0.75rem 0 0;
    font-weight: 400;
  }

  footer.small {
    font-size: 0.75rem;
  }

  .address {
    display: block;
  }
}
