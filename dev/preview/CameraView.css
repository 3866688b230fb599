.camera {
  position: absolute;
  inset: 0;
  display: grid;
  place-items: center;
  background: radial-gradient(circle at 50% 42%, #5c5346, #39352d 55%, #211f1b);
}

.camera[data-torch='true'] {
  background: radial-gradient(circle at 50% 42%, #7d715c, #4a443a 55%, #211f1b);
}

.camera-label {
  width: 180px;
  height: 44px;
  border: 10px solid #f1efe6;
  border-radius: 3px;
  background: repeating-linear-gradient(
    90deg,
    #222 0 2px,
    #f1efe6 2px 4px,
    #222 4px 5px,
    #f1efe6 5px 8px,
    #222 8px 12px,
    #f1efe6 12px 13px,
    #222 13px 15px,
    #f1efe6 15px 18px,
    #222 18px 19px,
    #f1efe6 19px 21px,
    #222 21px 24px,
    #f1efe6 24px 28px
  );
  transform: rotate(-2deg);
}

/* The app's sheet covers the bottom 20 points of the view. */
.camera-samples {
  position: absolute;
  inset: auto 0 26px;
  display: flex;
  gap: 6px;
  padding: 0 12px;
  overflow-x: auto;
}

.camera-samples button {
  flex: none;
  height: 28px;
  padding: 0 12px;
  border: 1px solid rgb(255 255 255 / 35%);
  border-radius: 14px;
  background: #2b2823;
  color: #fff;
  font:
    500 12px Roboto,
    sans-serif;
  cursor: pointer;
}

.camera-samples button:hover {
  background: #4a443a;
}

.camera-samples button:active {
  background: #1976d2;
}
