/* Stroke widths are fractions of a city block. */
.map {
  position: absolute;
  width: 100%;
  height: 100%;
  background: light-dark(#e8ece4, #1c2a38);
  color-scheme: light dark;
  stroke-linejoin: round;
}

.map-draggable {
  cursor: grab;
  touch-action: none;
  user-select: none;
}

.map-commercial {
  fill: light-dark(#f1ebdd, #252f3c);
}

.map-park {
  fill: light-dark(#cbe4c1, #1c3d35);
}

.map-water {
  fill: light-dark(#aad6ee, #17405f);
  stroke: light-dark(#aad6ee, #17405f);
  stroke-width: 0.14;
}

.map-street {
  stroke: light-dark(#fbfcfa, #2d3f52);
  stroke-width: 0.018;
}

.map-avenue {
  stroke: light-dark(#fff, #3d5268);
  stroke-width: 0.055;
}

.map-highway {
  stroke: light-dark(#fbdfa2, #6d6148);
  stroke-width: 0.075;
}
