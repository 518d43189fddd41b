<?xml version="1.0" encoding="utf-8"?>
<!-- The drawable's level, from 0 to 10000, sets the bar's height. -->
<scale xmlns:android="http://schemas.android.com/apk/res/android"
    android:scaleGravity="bottom"
    android:scaleHeight="100%">
    <shape>
        <corners android:radius="5dp" />
        <solid android:color="@color/wishlist_series" />
    </shape>
</scale>
