<?xml version="1.0" encoding="utf-8"?>
<appwidget-provider xmlns:android="http://schemas.android.com/apk/res/android"
  android:description="@string/widget_description"
  android:initialLayout="@layout/widget_empty"
  android:minHeight="110dp"
  android:minResizeHeight="110dp"
  android:minResizeWidth="110dp"
  android:minWidth="250dp"
  android:previewImage="@drawable/widget_preview"
  android:resizeMode="horizontal|vertical"
  android:targetCellHeight="2"
  android:targetCellWidth="4"
  android:updatePeriodMillis="3600000"
  android:widgetCategory="home_screen" />
