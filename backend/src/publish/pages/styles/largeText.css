/* On a phone with large text, no two things fit side by side. */
@media screen and (max-width: 18rem) {
  .lines li,
  .sides a {
    display: block;
  }

  .sides .picture {
    height: auto;
  }

  .steps li {
    flex-direction: column;
    gap: 0.25rem;
  }

  .nutrition dl {
    grid-template-columns: repeat(auto-fill, minmax(5.5rem, 1fr));
  }
}
