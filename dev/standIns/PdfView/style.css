.pdf-scroller {
  position: absolute;
  inset: 0;
  overflow: auto;
  overflow-anchor: none;
  outline: none;
  user-select: none;
}
.pdf-scroller[data-snapping='true'] {
  scroll-snap-type: y mandatory;
}
.pdf-slot {
  display: flex;
  align-items: center;
  margin: 0 auto;
  scroll-snap-align: start;
}
.pdf-page {
  background: #fff;
}
