<?xml version="1.0" encoding="utf-8"?>
  <adaptive-icon xmlns:android="http://schemas.android.com/apk/res/android">
      <background android:drawable="@color/shortcut_messages_background_color"/>
    <foreground android:drawable="@mipmap/shortcut_messages_foreground"/>
  </adaptive-icon>