.map.leaflet-container,
.map {
  position: absolute;
  inset: 0;
  /* Keeps Leaflet's panes under the views that the app lays over the map. */
  z-index: 0;
  background: #000;
  outline: none;
}

.map-pin,
.map-cluster {
  position: absolute;
  display: grid;
  place-items: center;
  padding: 0;
  cursor: pointer;
}

.map-pin {
  border: 0;
  background: none;
  translate: -50% -100%;
}

.map-cluster {
  width: 36px;
  height: 36px;
  border: 2px solid #fff;
  border-radius: 50%;
  background: #000;
  color: #fff;
  font: 12px Geist-Bold;
  translate: -50% -50%;
}
