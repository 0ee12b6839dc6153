<?xml version="1.0" encoding="utf-8"?>
<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
  android:id="@android:id/background"
  style="@style/TodayWidgetRoot"
  android:orientation="vertical">

  <include
    layout="@layout/widget_ring"
    android:layout_width="match_parent"
    android:layout_height="0dp"
    android:layout_weight="1" />

  <LinearLayout
    style="@style/TodayWidgetRow"
    android:layout_marginTop="6dp"
    android:gravity="center">

    <TextView
      style="@style/TodayWidgetText"
      android:layout_marginStart="0dp"
      android:layout_marginEnd="2dp"
      android:contentDescription="@string/widget_protein"
      android:text="@string/widget_protein_initial"
      android:textColor="@color/widget_protein"
      android:textSize="11sp" />

    <TextView
      android:id="@+id/widget_protein_eaten"
      style="@style/TodayWidgetText"
      android:textSize="11sp" />

    <TextView
      style="@style/TodayWidgetText"
      android:layout_marginStart="7dp"
      android:layout_marginEnd="2dp"
      android:contentDescription="@string/widget_carbs"
      android:text="@string/widget_carbs_initial"
      android:textColor="@color/widget_carbs"
      android:textSize="11sp" />

    <TextView
      android:id="@+id/widget_carbs_eaten"
      style="@style/TodayWidgetText"
      android:textSize="11sp" />

    <TextView
      style="@style/TodayWidgetText"
      android:layout_marginStart="7dp"
      android:layout_marginEnd="2dp"
      android:contentDescription="@string/widget_fat"
      android:text="@string/widget_fat_initial"
      android:textColor="@color/widget_fat"
      android:textSize="11sp" />

    <TextView
      android:id="@+id/widget_fat_eaten"
      style="@style/TodayWidgetText"
      android:textSize="11sp" />
  </LinearLayout>
</LinearLayout>
