<resources xmlns:tools="http://schemas.android.com/tools">
  <style name="AppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
    <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
    <item name="android:windowBackground">@color/background</item>
    <item name="colorAccent">@color/accent</item>
  </style>

  <!-- Shown until MainActivity.onCreate. Android 12 and later draw the launcher icon themselves. -->
  <style name="LaunchTheme" parent="AppTheme">
    <item name="android:windowBackground">@drawable/launch_background</item>
    <item name="android:windowSplashScreenBackground" tools:targetApi="31">@color/background</item>
  </style>

  <style name="ShareTheme" parent="AppTheme">
    <item name="android:backgroundDimAmount">0.4</item>
    <item name="android:backgroundDimEnabled">true</item>
    <item name="android:statusBarColor">@android:color/transparent</item>
    <item name="android:windowAnimationStyle">@null</item>
    <item name="android:windowBackground">@android:color/transparent</item>
    <item name="android:windowIsTranslucent">true</item>
  </style>
</resources>
