<?xml version="1.0" encoding="utf-8"?>
<!-- Shown in the widget picker. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="200dp"
  android:height="90dp"
  android:viewportWidth="200"
  android:viewportHeight="90">
  <path
    android:pathData="M16,0 H184 A16,16 0 0 1 200,16 V74 A16,16 0 0 1 184,90 H16 A16,16 0 0 1 0,74 V16 A16,16 0 0 1 16,0 Z"
    android:fillColor="@color/widget_background" />
  <path
    android:pathData="M45,15 A30,30 0 1 1 45,75 A30,30 0 1 1 45,15"
    android:strokeColor="@color/widget_control"
    android:strokeLineCap="round"
    android:strokeWidth="6" />
  <path
    android:pathData="M45,15 A30,30 0 1 1 24,66"
    android:strokeColor="@color/widget_ring"
    android:strokeLineCap="round"
    android:strokeWidth="6" />
  <path
    android:pathData="M95,25 H185 M95,45 H185 M95,65 H185"
    android:strokeColor="@color/widget_control"
    android:strokeLineCap="round"
    android:strokeWidth="5" />
  <path
    android:pathData="M95,25 H150"
    android:strokeColor="@color/widget_protein"
    android:strokeLineCap="round"
    android:strokeWidth="5" />
  <path
    android:pathData="M95,45 H138"
    android:strokeColor="@color/widget_carbs"
    android:strokeLineCap="round"
    android:strokeWidth="5" />
  <path
    android:pathData="M95,65 H162"
    android:strokeColor="@color/widget_fat"
    android:strokeLineCap="round"
    android:strokeWidth="5" />
</vector>
