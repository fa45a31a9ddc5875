<resources>
  <color name="splashscreen_background">#F7F4EE</color>
  <color name="iconBackground">#1F5A4C</color>
  <color name="colorPrimary">#1F5A4C</color>
</resources>