<?xml version="1.0" encoding="utf-8"?>
<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
  <item>
    <shape>
      <corners android:radius="24dp" />
      <solid android:color="@color/widget_background" />
    </shape>
  </item>
  <item>
    <shape>
      <corners android:radius="24dp" />
      <gradient
        android:centerX="1"
        android:centerY="0"
        android:endColor="#004BE277"
        android:gradientRadius="160dp"
        android:startColor="#244BE277"
        android:type="radial" />
    </shape>
  </item>
</layer-list>
