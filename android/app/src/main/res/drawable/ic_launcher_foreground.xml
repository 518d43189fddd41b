<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="80"
    android:viewportHeight="80">
    <group android:translateX="16" android:translateY="16">
        <path
            android:pathData="M13.5,13v22"
            android:strokeColor="#D1CCFF"
            android:strokeLineCap="round"
            android:strokeWidth="4" />
        <path
            android:pathData="M20.5,13v22"
            android:strokeColor="#8CE6F3"
            android:strokeLineCap="round"
            android:strokeWidth="4" />
        <path
            android:pathData="M27.5,13v22M34.5,13v22"
            android:strokeColor="#7AF0C4"
            android:strokeLineCap="round"
            android:strokeWidth="4" />
        <path
            android:pathData="M8,31l32,-14"
            android:strokeColor="#252233"
            android:strokeLineCap="round"
            android:strokeWidth="7" />
        <path
            android:pathData="M8,31l32,-14"
            android:strokeColor="#C7FB33"
            android:strokeLineCap="round"
            android:strokeWidth="4" />
    </group>
</vector>
