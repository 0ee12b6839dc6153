<?xml version="1.0" encoding="utf-8"?>
<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
  android:id="@android:id/background"
  style="@style/TodayWidgetRoot"
  android:orientation="horizontal">

  <include
    layout="@layout/widget_ring"
    android:layout_width="0dp"
    android:layout_height="match_parent"
    android:layout_weight="2" />

  <LinearLayout
    android:layout_width="0dp"
    android:layout_height="wrap_content"
    android:layout_marginStart="16dp"
    android:layout_weight="3"
    android:orientation="vertical">

    <LinearLayout
      style="@style/TodayWidgetRow"
      android:layout_marginTop="0dp">

      <TextView
        style="@style/TodayWidgetText"
        android:layout_width="0dp"
        android:layout_weight="1"
        android:text="@string/widget_protein" />

      <TextView
        android:id="@+id/widget_protein_eaten"
        style="@style/TodayWidgetText" />

      <TextView
        android:id="@+id/widget_protein_suffix"
        style="@style/TodayWidgetCaption"
        android:layout_marginStart="3dp" />
    </LinearLayout>

    <ProgressBar
      android:id="@+id/widget_protein_bar"
      style="@style/TodayWidgetBar"
      android:progressTint="@color/widget_protein" />

    <LinearLayout
      style="@style/TodayWidgetRow"
      android:layout_marginTop="8dp">

      <TextView
        style="@style/TodayWidgetText"
        android:layout_width="0dp"
        android:layout_weight="1"
        android:text="@string/widget_carbs" />

      <TextView
        android:id="@+id/widget_carbs_eaten"
        style="@style/TodayWidgetText" />

      <TextView
        android:id="@+id/widget_carbs_suffix"
        style="@style/TodayWidgetCaption"
        android:layout_marginStart="3dp" />
    </LinearLayout>

    <ProgressBar
      android:id="@+id/widget_carbs_bar"
      style="@style/TodayWidgetBar"
      android:progressTint="@color/widget_carbs" />

    <LinearLayout
      style="@style/TodayWidgetRow"
      android:layout_marginTop="8dp">

      <TextView
        style="@style/TodayWidgetText"
        android:layout_width="0dp"
        android:layout_weight="1"
        android:text="@string/widget_fat" />

      <TextView
        android:id="@+id/widget_fat_eaten"
        style="@style/TodayWidgetText" />

      <TextView
        android:id="@+id/widget_fat_suffix"
        style="@style/TodayWidgetCaption"
        android:layout_marginStart="3dp" />
    </LinearLayout>

    <ProgressBar
      android:id="@+id/widget_fat_bar"
      style="@style/TodayWidgetBar"
      android:progressTint="@color/widget_fat" />
  </LinearLayout>
</LinearLayout>
