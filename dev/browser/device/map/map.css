.map.leaflet-container,
.map {
  position: absolute;
  inset: 0;
  /* Keeps Leaflet's panes under the views that the app lays over the map. */
  z-index: 0;
  background: #000;
  outline: none;
}

/*
 * The lowered drawer hangs out of the screen. A browser, unlike a phone, scrolls hidden overflow to
 * follow the focus, which would slide a pin from under a press.
 */
div:has(> .map) {
  overflow: clip;
}

.map-land path {
  fill: #212121;
  stroke: #3a3a3a;
  vector-effect: non-scaling-stroke;
}

.leaflet-map-pane {
  will-change: transform;
}

.map-pin,
.map-cluster {
  position: absolute;
  display: grid;
  place-items: center;
  width: 44px;
  height: 44px;
  padding: 0;
  border: 0;
  background: none;
  cursor: pointer;
  translate: -50% -50%;
}

/* This pin alone marks its park with its tip. */
.map-pin[data-status='visited'] {
  translate: -50% -41px;
}

.map-cluster span {
  width: 32px;
  border: 2px solid #fff;
  border-radius: 50%;
  background: #000;
  color: #fff;
  font: 12px/32px Geist-Bold;
}
