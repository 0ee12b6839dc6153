<?xml version="1.0" encoding="utf-8"?>
<FrameLayout xmlns:android="http://schemas.android.com/apk/res/android"
  android:layout_width="match_parent"
  android:layout_height="match_parent">

  <ImageView
    android:id="@+id/widget_ring_track"
    style="@style/TodayWidgetArc"
    android:tint="@color/widget_control" />

  <ImageView
    android:id="@+id/widget_ring_progress"
    style="@style/TodayWidgetArc"
    android:tint="@color/widget_ring" />

  <ImageView
    android:id="@+id/widget_ring_over_target"
    style="@style/TodayWidgetArc"
    android:tint="@color/widget_over_target" />

  <ImageView
    android:id="@+id/widget_ring_protein"
    style="@style/TodayWidgetArc"
    android:tint="@color/widget_protein" />

  <ImageView
    android:id="@+id/widget_ring_carbs"
    style="@style/TodayWidgetArc"
    android:tint="@color/widget_carbs" />

  <ImageView
    android:id="@+id/widget_ring_fat"
    style="@style/TodayWidgetArc"
    android:tint="@color/widget_fat" />

  <!-- Sizes are in dp because the text must fit inside the ring at any font scale. -->
  <LinearLayout
    android:layout_width="wrap_content"
    android:layout_height="wrap_content"
    android:layout_gravity="center"
    android:gravity="center_horizontal"
    android:orientation="vertical">

    <TextView
      android:id="@+id/widget_kcal_eaten"
      style="@style/TodayWidgetText"
      android:includeFontPadding="false"
      android:textSize="20dp" />

    <TextView
      android:id="@+id/widget_kcal_caption"
      style="@style/TodayWidgetCaption"
      android:textSize="11dp" />
  </LinearLayout>
</FrameLayout>
