<resources>
  <color name="splashscreen_background">#14243D</color>
  <color name="iconBackground">#ffffff</color>
  <color name="colorPrimary">#1F3A5F</color>
  <color name="shortcut_shop_background_color">#E8EFF8</color>
  <color name="shortcut_messages_background_color">#E8EFF8</color>
  <color name="shortcut_gallery_background_color">#E8EFF8</color>
  <color name="notification_icon_color">#1F3A5F</color>
</resources>