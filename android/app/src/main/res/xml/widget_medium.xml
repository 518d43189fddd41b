<?xml version="1.0" encoding="utf-8"?>
<appwidget-provider xmlns:android="http://schemas.android.com/apk/res/android"
    android:configure="com.launchtally.app.widget.WidgetConfigurationActivity"
    android:description="@string/widget_medium_description"
    android:initialLayout="@layout/widget_message"
    android:minHeight="110dp"
    android:minWidth="250dp"
    android:previewImage="@drawable/widget_medium_preview"
    android:resizeMode="horizontal|vertical"
    android:targetCellHeight="2"
    android:targetCellWidth="4"
    android:updatePeriodMillis="0"
    android:widgetCategory="home_screen|not_keyguard"
    android:widgetFeatures="reconfigurable" />
