<?xml version="1.0" encoding="utf-8"?>
<ImageView xmlns:android="http://schemas.android.com/apk/res/android"
    android:id="@+id/bar"
    android:layout_width="0dp"
    android:layout_height="match_parent"
    android:layout_marginStart="6dp"
    android:layout_weight="1"
    android:importantForAccessibility="no"
    android:scaleType="fitXY"
    android:src="@drawable/widget_bar" />
