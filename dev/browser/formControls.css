/* Gives the browser's form controls the size and shape of the phone's. */

input[type='time'] {
  height: 44px;
  background: none;
  color: var(--label);
  color-scheme: light dark;
  font: 16px system-ui;
}

/* A `:has()` selector for this would restyle much of the page on every DOM change. */
[data-testid='switch'] {
  width: 51px !important;
  height: 44px !important;

  /* The track. */
  & > div:first-child {
    height: 31px;
    border-radius: 16px !important;
  }

  /* The thumb. */
  & > div:nth-child(2) {
    inset: 8.5px auto auto 2px;
    width: 27px !important;
    height: 27px !important;
    margin: 0 !important;
    background-color: white !important;
  }

  &:has(:checked) > div:nth-child(2) {
    left: 22px;
  }
}
