<?xml version="1.0" encoding="utf-8"?>
<resources>
    <!-- Android 12 draws the launcher icon on this color. -->
    <style name="LaunchTheme" parent="@style/AppTheme">
        <item name="android:windowSplashScreenBackground">@color/background</item>
    </style>
</resources>
