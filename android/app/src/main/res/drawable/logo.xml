<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="96dp"
    android:height="96dp"
    android:viewportWidth="48"
    android:viewportHeight="48">
    <path
        android:fillColor="#252233"
        android:pathData="M12,0H36A12,12 0,0 1,48 12V36A12,12 0,0 1,36 48H12A12,12 0,0 1,0 36V12A12,12 0,0 1,12 0Z" />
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
</vector>
