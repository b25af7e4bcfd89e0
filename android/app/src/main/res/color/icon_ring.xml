<?xml version="1.0" encoding="utf-8"?>
<gradient xmlns:android="http://schemas.android.com/apk/res/android"
    android:type="linear"
    android:startColor="@color/orange"
    android:startX="38"
    android:startY="38"
    android:endColor="@color/pink"
    android:endX="70"
    android:endY="70" />
