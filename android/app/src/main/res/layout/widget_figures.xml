<?xml version="1.0" encoding="utf-8"?>
<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:layout_width="match_parent"
    android:layout_height="wrap_content"
    android:gravity="bottom"
    android:orientation="vertical">

    <TextView
        android:id="@+id/wishlist_adds_value"
        style="@style/WidgetText.Figure"
        android:layout_width="match_parent"
        android:layout_height="28dp"
        android:textColor="@color/wishlist_text" />

    <TextView
        android:id="@+id/wishlist_adds_caption"
        style="@style/WidgetText.Caption"
        android:layout_width="match_parent"
        android:layout_height="wrap_content" />

    <TextView
        android:id="@+id/net_sales_value"
        style="@style/WidgetText.Figure"
        android:layout_width="match_parent"
        android:layout_height="28dp"
        android:textColor="@color/positive" />

    <TextView
        android:id="@+id/net_sales_caption"
        style="@style/WidgetText.Caption"
        android:layout_width="match_parent"
        android:layout_height="wrap_content" />
</LinearLayout>
