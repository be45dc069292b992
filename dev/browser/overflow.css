/*
 * A browser scrolls a box with hidden overflow to reveal a focused field, which displaces a sheet
 * that is still sliding in. A phone never scrolls such a box.
 */
[style*='overflow: hidden'] {
  overflow: clip !important;
}
