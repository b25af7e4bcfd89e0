<?xml version="1.0" encoding="utf-8"?>
<!-- The same shapes as ios/AppIcon.svg. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path
        android:pathData="M23,54 a31,31 0 1,0 62,0 a31,31 0 1,0 -62,0 z"
        android:strokeWidth="1"
        android:strokeAlpha="0.35"
        android:strokeColor="@color/icon_ring" />
    <path
        android:pathData="M27.5,54 a26.5,26.5 0 1,0 53,0 a26.5,26.5 0 1,0 -53,0 z"
        android:strokeWidth="1.8"
        android:strokeAlpha="0.65"
        android:strokeColor="@color/icon_ring" />
    <path
        android:pathData="M33,54 a21,21 0 1,0 42,0 a21,21 0 1,0 -42,0 z"
        android:strokeWidth="3.6"
        android:strokeColor="@color/icon_ring" />
    <path
        android:pathData="M49.5,42 V58 Q49.5,62.5 54,62.5 H56.5 M43.5,49 H57"
        android:strokeWidth="4.8"
        android:strokeColor="@color/text" />
    <path
        android:fillColor="@color/orange"
        android:pathData="M58.5,62 a3,3 0 1,0 6,0 a3,3 0 1,0 -6,0 z" />
</vector>
