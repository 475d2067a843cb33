<?xml version="1.0" encoding="utf-8"?>
<!-- The launch screen before API 31, with the logo size of the system splash screen. -->
<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
    <item android:drawable="@color/app_background" />
    <item
        android:width="288dp"
        android:height="288dp"
        android:drawable="@drawable/launch_logo"
        android:gravity="center" />
</layer-list>
