<?xml version="1.0" encoding="utf-8"?>
<resources>
  <style name="TodayWidgetRoot">
    <item name="android:layout_width">match_parent</item>
    <item name="android:layout_height">match_parent</item>
    <item name="android:background">@drawable/widget_background</item>
    <item name="android:gravity">center</item>
    <item name="android:padding">14dp</item>
  </style>

  <style name="TodayWidgetText">
    <item name="android:layout_width">wrap_content</item>
    <item name="android:layout_height">wrap_content</item>
    <item name="android:maxLines">1</item>
    <item name="android:textColor">@color/widget_text</item>
    <item name="android:textSize">13sp</item>
    <item name="android:textStyle">bold</item>
  </style>

  <style name="TodayWidgetCaption" parent="TodayWidgetText">
    <item name="android:textColor">@color/widget_text_muted</item>
    <item name="android:textStyle">normal</item>
  </style>

  <style name="TodayWidgetRow">
    <item name="android:layout_width">match_parent</item>
    <item name="android:layout_height">wrap_content</item>
    <item name="android:orientation">horizontal</item>
  </style>

  <style name="TodayWidgetArc">
    <item name="android:layout_width">match_parent</item>
    <item name="android:layout_height">match_parent</item>
    <item name="android:importantForAccessibility">no</item>
    <item name="android:scaleType">fitCenter</item>
  </style>

  <style name="TodayWidgetBar" parent="@android:style/Widget.ProgressBar.Horizontal">
    <item name="android:layout_width">match_parent</item>
    <item name="android:layout_height">6dp</item>
    <item name="android:layout_marginTop">3dp</item>
    <item name="android:importantForAccessibility">no</item>
    <item name="android:minHeight">6dp</item>
    <item name="android:progressDrawable">@drawable/widget_bar</item>
  </style>
</resources>
