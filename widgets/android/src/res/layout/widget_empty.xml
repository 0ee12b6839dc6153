<?xml version="1.0" encoding="utf-8"?>
<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
  android:id="@android:id/background"
  style="@style/TodayWidgetRoot"
  android:orientation="vertical">

  <ImageView
    android:layout_width="44dp"
    android:layout_height="44dp"
    android:importantForAccessibility="no"
    android:src="@drawable/widget_logo" />

  <TextView
    style="@style/TodayWidgetText"
    android:layout_marginTop="10dp"
    android:text="@string/widget_open_app"
    android:textSize="14sp" />
</LinearLayout>
