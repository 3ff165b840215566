/* 44 px is the app's minimum touch target. */
.leaflet-container[data-theme] .leaflet-bar a {
  width: 44px;
  height: 44px;
  line-height: 44px;
}

.leaflet-container[data-theme] .leaflet-bar {
  overflow: hidden;
  border-width: 1px;
  border-radius: 14px;
}

/* Clears the rounded corner of the frame. */
.leaflet-container[data-theme] .leaflet-control-attribution {
  padding-right: 16px;
}

.leaflet-container[data-theme='dark'] :is(.leaflet-tile-pane, .leaflet-control) {
  filter: invert(0.9) hue-rotate(180deg);
}
