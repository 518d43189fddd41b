<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="40"
    android:viewportHeight="40">
    <group android:translateX="-4" android:translateY="-4">
        <group>
            <!-- Leaves a gap on both sides of the diagonal. -->
            <clip-path android:pathData="M0,0H48V9.68L0,30.68ZM0,38.32L48,17.32V48H0Z" />
            <path
                android:pathData="M13.5,13v22M20.5,13v22M27.5,13v22M34.5,13v22"
                android:strokeColor="#FFFFFF"
                android:strokeLineCap="round"
                android:strokeWidth="4" />
        </group>
        <path
            android:pathData="M8,31l32,-14"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeWidth="4" />
    </group>
</vector>
