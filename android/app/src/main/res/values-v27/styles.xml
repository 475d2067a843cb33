<resources>

    <style name="LaunchTheme" parent="BaseLaunchTheme">
        <item name="android:navigationBarColor">@color/app_background</item>
        <item name="android:windowLightNavigationBar">@bool/is_light_theme</item>
    </style>

</resources>
