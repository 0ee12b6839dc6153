<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="44dp"
  android:height="44dp"
  android:viewportWidth="100"
  android:viewportHeight="100">
  <path
    android:pathData="M26,0 H74 A26,26 0 0 1 100,26 V74 A26,26 0 0 1 74,100 H26 A26,26 0 0 1 0,74 V26 A26,26 0 0 1 26,0 Z"
    android:fillColor="#4BE277" />
  <path
    android:pathData="M50,21 A29,29 0 1 0 79,50"
    android:strokeColor="#003915"
    android:strokeLineCap="round"
    android:strokeWidth="9" />
  <path
    android:pathData="M46,54 L49,42 L70,21 A6.4,6.4 0 0 1 79,30 L58,51 Z"
    android:fillColor="#003915" />
</vector>
