<resources>
  <color name="splashscreen_background">#14120F</color>
  <color name="colorPrimary">#7FCDB6</color>
</resources>
