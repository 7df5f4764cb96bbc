/* Tiles overlap by a hair, or seams would show between whole zooms. */
.leaflet-container .leaflet-tile {
  width: 256.6px !important;
  height: 256.6px !important;
  mix-blend-mode: normal !important;
}
